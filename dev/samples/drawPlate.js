import sharp from 'sharp';

const GOLDEN_ANGLE = 2.39996;

/** `count` pieces spread over a disc, as seeds lie in a sunflower. */
const heap = ({ x, y, spread, count, rx, ry, colors }) =>
    Array.from({ length: count }, (_, index) => {
        const distance = spread * Math.sqrt(1 - index / count);
        const place = `${x + distance * Math.cos(index * GOLDEN_ANGLE)} ${y + distance * Math.sin(index * GOLDEN_ANGLE)}`;
        return `<ellipse rx="${rx}" ry="${ry}" fill="${colors[(index ** 3 % 101) % colors.length]}" transform="translate(${place}) rotate(${index * 47})"/>`;
    }).join('');

/** A JPEG of salmon with lentils and spinach, seen from above. */
export const drawPlate = () => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
        <rect width="400" height="300" fill="#D8C3A5"/>
        <path d="M0,74H400M0,150H400M0,226H400" stroke="#C9B08D" stroke-width="2"/>
        <circle cx="204" cy="155" r="134" fill="#000" opacity="0.12"/>
        <circle cx="200" cy="150" r="134" fill="#FBFAF7"/>
        <circle cx="200" cy="150" r="110" fill="#F1EEE8"/>
        ${heap({ x: 238, y: 108, spread: 34, count: 22, rx: 19, ry: 10, colors: ['#2F6B34', '#3F8443', '#579B52'] })}
        ${heap({ x: 166, y: 146, spread: 58, count: 420, rx: 4.6, ry: 3.6, colors: ['#A9793F', '#C2954F', '#8F6535'] })}
        <g transform="rotate(-24 218 186)">
            <rect x="152" y="160" width="132" height="54" rx="16" fill="#EE8A5E"/>
            <path d="${[174, 194, 214, 234, 254].map(x => `M${x},164q14,23 0,46`).join('')}" fill="none" stroke="#FBC7A8" stroke-width="3" stroke-linecap="round"/>
        </g>
        <path d="M150,78a26,26 0 0 1 48,-16z" fill="#F9E67C" stroke="#EBC92F" stroke-width="4" stroke-linejoin="round"/>
    </svg>`;
    return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
};
