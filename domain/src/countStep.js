/** Eight glasses go up by one, and 8,000 steps by a hundred. */
export const countStepFor = target => 10 ** Math.max(0, Math.floor(Math.log10(target)) - 1);
