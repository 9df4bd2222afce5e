// Each medal is drawn in a square of 100, around the point (50, 43). They are objects, so they keep their
// colours in both themes.

const METALS = {
    plum: {
        light: '#B98BE6',
        mid: '#7A3FB0',
        dark: '#4A1F70',
        ink: '#FFFFFF',
        ribbon: '#1583AD',
        stripe: '#BFE6F5',
    },
    gold: {
        light: '#FBDD7E',
        mid: '#E3A21F',
        dark: '#A86A08',
        ink: '#FFFBEA',
        ribbon: '#7A3FB0',
        stripe: '#E6D3F8',
    },
    copper: {
        light: '#F6B98A',
        mid: '#CF6F32',
        dark: '#914315',
        ink: '#FFF4E8',
        ribbon: '#2B8A57',
        stripe: '#C6EDD7',
    },
    steel: {
        light: '#B5DFF0',
        mid: '#2686AD',
        dark: '#0F5573',
        ink: '#FFFFFF',
        ribbon: '#CF6F32',
        stripe: '#FCE0C8',
    },
    royal: {
        light: '#F5C84F',
        mid: '#5E2A8A',
        dark: '#B57A10',
        ink: '#FFE9A3',
        ribbon: '#B8325A',
        stripe: '#FBDD7E',
    },
    leaf: {
        light: '#9BE0B8',
        mid: '#2B8A57',
        dark: '#175A36',
        ink: '#FFFFFF',
        ribbon: '#7A3FB0',
        stripe: '#E6D3F8',
    },
};

const around = (turns, radius) => {
    const angle = turns * 2 * Math.PI;
    return `${(50 + radius * Math.sin(angle)).toFixed(2)} ${(43 - radius * Math.cos(angle)).toFixed(2)}`;
};

const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

const disc = radius =>
    `M${around(0, radius)}${times(2, half => `A${radius} ${radius} 0 0 1 ${around((half + 1) / 2, radius)}`)}Z`;

const star = (corners, outer, inner) =>
    `M${around(0, outer)}${times(corners, corner => `L${around((corner + 1) / corners, corner % 2 ? outer : inner)}`)}Z`;

const polygon = (sides, radius) => star(sides, radius, radius);

const rosette = (petals, radius) =>
    `M${around(0, radius)}${times(petals, petal => `A8.5 8.5 0 0 1 ${around((petal + 1) / petals, radius)}`)}Z`;

const solid = (path, transform = 'scale(1)') => `<path d="${path}" transform="${transform}" stroke="none"/>`;

const stroked = (path, width) => `<path d="${path}" fill="none" stroke-width="${width}"/>`;

const FLAME = 'M1-11C1-6 8-3 8 3A8 8 0 0 1-8 3C-8 0-6.5-2.5-4.5-4C-4.3-2-3.5-1-2.5-.5C-3.5-5-2-9 1-11Z';

const LEAF = 'M0 0Q-4-4 0-9Q4-4 0 0Z';

const laurel = side =>
    times(5, leaf => {
        const turns = side * (0.47 - leaf * 0.052);
        return solid(
            LEAF,
            `translate(${around(turns, 23.5)}) rotate(${turns * 360 - side * 80}) scale(0.85)`,
        );
    });

const zero = (left, top, width, height) =>
    `M${left} ${top + width / 2}a1 1 0 0 1 ${width} 0v${height - width}a1 1 0 0 1 ${-width} 0Z`;

const DESIGNS = {
    first_workout: {
        metal: 'plum',
        rim: disc(38),
        face: disc(30),
        emblem: `<g transform="rotate(-30 50 43)">${stroked('M29 43H71', 4.5)}${stroked('M40 33V53M60 33V53', 6)}${stroked('M33.5 37V49M66.5 37V49', 4.5)}</g>`,
    },
    personal_best: {
        metal: 'gold',
        rim: rosette(16, 36),
        face: disc(29),
        emblem:
            solid('M39 27H61V39A11 11 0 0 1 39 39Z') +
            stroked('M39 31H33Q32 42 41 43M61 31H67Q68 42 59 43', 2.8) +
            stroked('M50 49V57M43 59H57', 4.5),
    },
    streak_7: {
        metal: 'copper',
        rim: polygon(7, 40),
        face: polygon(7, 31.5),
        emblem: solid(FLAME, 'translate(50 31)') + stroked('M43.5 48H56.5L48 64', 4.5),
    },
    streak_30: {
        metal: 'steel',
        rim: 'M50 4Q66 12 84 12V42Q84 70 50 84Q16 70 16 42V12Q34 12 50 4Z',
        face: 'M50 12Q63 18 77 19V42Q77 65 50 76Q23 65 23 42V19Q37 18 50 12Z',
        emblem:
            solid(FLAME, 'translate(50 29)') +
            stroked(`M38 46H47L42 52A4.7 4.7 0 1 1 38 59.5${zero(53, 46, 9.5, 15.5)}`, 3.6),
    },
    streak_100: {
        metal: 'royal',
        rim: star(40, 41, 35),
        face: disc(30),
        emblem:
            solid('M40 32L38 21L45 26L50 18L55 26L62 21L60 32Z') +
            stroked(`M33.5 41L37.5 38V53${zero(43.5, 38, 8.5, 15)}${zero(57.5, 38, 8.5, 15)}`, 3.2) +
            laurel(1) +
            laurel(-1),
    },
    goal: {
        metal: 'leaf',
        rim: star(24, 40, 35),
        face: disc(29),
        emblem: stroked('M40 26V61', 3.5) + solid('M40 27Q47 23 53 27T66 27V44Q59 48 53 44T40 44Z'),
    },
};

const RIBBON = 'M32 60L21 91L33 88L40 98L51 66Z';
const STRIPE = 'M41.5 63L33 87';

/** The SVG of a medal. `unlit` is a theme's colours, for one that is still to be earned. */
export const drawMedal = (kind, unlit) => {
    const { metal, rim, face, emblem } = DESIGNS[kind];
    const { light, mid, dark, ink, ribbon, stripe } = unlit
        ? {
              light: unlit.card,
              mid: unlit.sunken,
              dark: unlit.outline,
              ink: unlit.outline,
              ribbon: unlit.line,
              stripe: unlit.sunken,
          }
        : METALS[metal];
    const tail = `<path d="${RIBBON}" fill="${ribbon}"/><path d="${STRIPE}" stroke="${stripe}" stroke-width="3" stroke-linecap="butt"/>`;

    return `<svg viewBox="0 0 100 100"><g stroke-linecap="round" stroke-linejoin="round">
        ${tail}<g transform="translate(100 0) scale(-1 1)">${tail}</g>
        <path d="${rim}" fill="${dark}" stroke="${dark}" stroke-width="2" transform="translate(0 2)"/>
        <path d="${rim}" fill="${light}" stroke="${dark}" stroke-width="1.5"/>
        <path d="${face}" fill="${mid}" stroke="${dark}" stroke-width="1.5"/>
        <g fill="${dark}" stroke="${dark}" transform="translate(0 1.3)">${unlit ? '' : emblem}</g>
        <g fill="${ink}" stroke="${ink}">${emblem}</g>
    </g></svg>`;
};
