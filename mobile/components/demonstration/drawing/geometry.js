// Drawings are in centimetres, with the floor at y = 0 and y pointing up. She faces +x. Angles are in degrees,
// anticlockwise from hanging straight down: 90 points forwards and 180 up.

const RADIANS = Math.PI / 180;

export const sin = angle => Math.sin(angle * RADIANS);

export const cos = angle => Math.cos(angle * RADIANS);

/** Where a part's own point lies once the part is turned by `angle` and moved to `origin`. */
export const pointOn = (origin, angle, [x, y]) => [
    origin[0] + x * cos(angle) - y * sin(angle),
    origin[1] + x * sin(angle) + y * cos(angle),
];

export const along = (from, angle, length) => pointOn(from, angle, [0, -length]);

export const distance = (from, to) => Math.hypot(to[0] - from[0], to[1] - from[1]);

export const heading = (from, to) => Math.atan2(to[0] - from[0], from[1] - to[1]) / RADIANS;

/** The angle between two sides of a triangle; 0 when the sides cannot meet. */
export const cornerAngle = (side, otherSide, opposite) =>
    Math.acos(Math.min(1, (side ** 2 + otherSide ** 2 - opposite ** 2) / (2 * side * otherSide))) / RADIANS;

/** An SVG matrix. `stretch` lengthens the part, as for a band or a cable. */
export const matrixOf = ([x, y], angle, stretch = 1) => [
    cos(angle),
    sin(angle),
    -sin(angle) * stretch,
    cos(angle) * stretch,
    x,
    y,
];
