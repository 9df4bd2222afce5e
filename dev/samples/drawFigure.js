import { readFileSync } from 'node:fs';

import sharp from 'sharp';

// The app's pose outlines, filled in. They are 300 by 400, with the figure's middle at x = 150.
const poses = JSON.parse(
    readFileSync(new URL('../../mobile/screens/common/photos/checkIn/poses.json', import.meta.url)),
);

const LEGGINGS = 'M112,166 Q150,173 188,166 L204,204 L204,334 L96,334 L96,204Z';
const VEST_SIDES = 'L172,80 Q172,106 181.5,116 L182,141 Q150,145 118,141 L118.5,116 Q128,106 128,80Z';

const OUTFITS = {
    front: {
        top: `M136,78 Q136,104 150,104 Q164,104 164,78 ${VEST_SIDES}`,
        leggings: LEGGINGS,
        hair: 'M132,53 C125,30 137,19 150,19 C163,19 175,30 168,53 C166,42 161,36 156,32 C148,39 136,40 132,53Z',
        bun: [150, 17],
    },
    side: {
        top: 'M136,80 L144,80 Q156,100 190,110 L190,143 L110,141 L110,96Z',
        leggings: 'M110,163 L195,170 L195,334 L110,334Z',
        hair: 'M168,35 C160,15 129,16 127,42 C127,54 133,62 139,65 C146,58 146,48 152,45 C158,42 160,36 168,35Z',
        bun: [130, 24],
    },
    back: {
        top: `M136,78 Q137,95 150,95 Q163,95 164,78 ${VEST_SIDES}`,
        leggings: LEGGINGS,
        hair: 'M132,52 C125,30 137,19 150,19 C163,19 175,30 168,52 C165,62 158,67 150,67 C142,67 135,62 132,52Z',
        bun: [150, 18],
    },
};

const around = (y, centre, spread) => Math.exp(-(((y - centre) / spread) ** 2));

/** Widens a path from chest to thigh, by most at the waist. */
const fillOut = (path, fullness) =>
    path.replace(/([\d.]+),([\d.]+)/g, (_, x, y) => {
        const extra = fullness * (8 * around(y, 162, 42) + 4 * around(y, 228, 48));
        return `${Number(x) + extra * Math.tanh(((x - 150) / 20) ** 3)},${y}`;
    });

const ROOM = `
    <linearGradient id="wall" x2="1" y2="0.6"><stop stop-color="#F1EAE2"/><stop offset="1" stop-color="#DCD0C5"/></linearGradient>
    <rect width="300" height="400" fill="url(#wall)"/>
    <rect y="338" width="300" height="12" fill="#F7F3EE"/>
    <rect y="350" width="300" height="50" fill="#C9AE90"/>
    <ellipse cx="153" cy="381" rx="46" ry="6" opacity="0.13"/>`;

/** A JPEG of a drawn woman in one of the three views. `fullness` runs from 0 to about 1.3. */
export const drawFigure = ({ view, fullness, skin = '#E3B596', hair = '#6B5347', top = '#7B4B9E' }) => {
    const outfit = OUTFITS[view];
    const shaped = path => fillOut(path, fullness);
    const body = shaped(poses.bodies[view === 'side' ? 'profile' : 'square']);

    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="750" height="1000" viewBox="0 0 300 400">
        ${ROOM}
        <clipPath id="body"><path d="${body}"/></clipPath>
        <path d="${body}" fill="${skin}"/>
        <g clip-path="url(#body)">
            <path d="${shaped(outfit.top)}" fill="${top}"/>
            <path d="${shaped(outfit.leggings)}" fill="#353040"/>
        </g>
        <path d="${poses.details[view]}" fill="${view === 'side' ? skin : 'none'}" stroke="#000" stroke-opacity="0.14"/>
        ${view === 'side' ? `<circle cx="147" cy="100" r="8.2" fill="${skin}"/>` : ''}
        <path d="${outfit.hair}" fill="${hair}"/>
        <circle cx="${outfit.bun[0]}" cy="${outfit.bun[1]}" r="8" fill="${hair}"/>
    </svg>`;
    return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
};
