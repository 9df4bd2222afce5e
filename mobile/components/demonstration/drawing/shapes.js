// A shape is a path with the name of its colour. One with a `width` is a line; any other is filled.

export const filled = (color, d) => ({ color, d });

export const line = (color, width, d) => ({ color, width, d });

// How far a Bézier curve's handles stand from the corner that it rounds into a quarter circle.
const HANDLE = 0.448;

export const box = (color, [left, bottom], [right, top], radius = 2) => {
    const handle = radius * HANDLE;
    return filled(
        color,
        [
            `M${left + radius} ${bottom} L${right - radius} ${bottom}`,
            `C${right - handle} ${bottom} ${right} ${bottom + handle} ${right} ${bottom + radius}`,
            `L${right} ${top - radius}`,
            `C${right} ${top - handle} ${right - handle} ${top} ${right - radius} ${top}`,
            `L${left + radius} ${top}`,
            `C${left + handle} ${top} ${left} ${top - handle} ${left} ${top - radius}`,
            `L${left} ${bottom + radius}`,
            `C${left} ${bottom + handle} ${left + handle} ${bottom} ${left + radius} ${bottom}Z`,
        ].join(' '),
    );
};

export const disc = (color, [x, y], radius) =>
    box(color, [x - radius, y - radius], [x + radius, y + radius], radius);
