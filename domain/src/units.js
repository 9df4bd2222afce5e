export const UNIT_SYSTEMS = ['metric', 'imperial'];

const QUANTITIES = {
    mass: { metric: 'kg', imperial: 'lb', factor: 2.20462 },
    length: { metric: 'cm', imperial: 'in', factor: 0.3937 },
    percent: { metric: '%', imperial: '%', factor: 1 },
};

const factorOf = (quantity, units) => (quantity && units === 'imperial' ? QUANTITIES[quantity].factor : 1);

export const unitOf = (quantity, units) => QUANTITIES[quantity][units];

export const fromMetric = (value, quantity, units) => value * factorOf(quantity, units);

/** Unrounded, so that converting back gives the number that was typed. */
export const toMetric = (value, quantity, units) => value / factorOf(quantity, units);
