/** 'Monday · 38 min', from whichever parts there are. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
