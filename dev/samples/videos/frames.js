import { FLOOR } from '../../../mobile/components/demonstration/drawing/equipment';
import { stageFrame, viewBoxOf } from '../../../mobile/components/demonstration/drawing/framing';
import { layersOf, placed } from '../../../mobile/components/demonstration/drawing/layers';
import { loopSeconds, skeletonAt } from '../../../mobile/components/demonstration/drawing/timeline';
import { MOVEMENTS } from '../../../mobile/components/demonstration/movements';
import { illustrationColors } from '../../../mobile/src/theme/illustration';
import { palettes } from '../../../mobile/src/theme/tokens';

const { near, far } = illustrationColors.light;

const pathOf = ({ d, color, width }, colors) =>
    width
        ? `<path d="${d}" fill="none" stroke="${colors[color]}" stroke-width="${width}"/>`
        : `<path d="${d}" fill="${colors[color]}"/>`;

const groupOf = ({ shapes, matrix, isFar }) =>
    `<g transform="matrix(${matrix})">${shapes.map(shape => pathOf(shape, isFar ? far : near)).join('')}</g>`;

const frameOf = (movement, seconds) => {
    const layers = [placed(FLOOR, [0, 0]), ...layersOf(movement, skeletonAt(movement, seconds))];
    const viewBox = viewBoxOf(stageFrame(movement));

    return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540" viewBox="${viewBox}">
        <circle r="1000" fill="${palettes.light.primaryTint}"/>
        <g transform="scale(1 -1)" stroke-linecap="round" stroke-linejoin="round">
            ${layers.map(groupOf).join('')}
        </g>
    </svg>`;
};

/** One loop of a demonstration, as SVG documents. */
export const framesOf = (name, perSecond) =>
    Array.from({ length: Math.round(loopSeconds(MOVEMENTS[name]) * perSecond) }, (_, index) =>
        frameOf(MOVEMENTS[name], index / perSecond),
    );
