/** A plum with one leaf. The app icons and launch screens are drawn from this too. */
export const MARK = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
<path d="M47 29c-1-7-3-12-8-17" fill="none" stroke="#7A5232" stroke-width="4" stroke-linecap="round"/>
<path d="M47 22C50 9 63 3 79 6 76 19 63 27 47 22z" fill="#3E9B63"/>
<path d="M47 28c15-7 32 6 32 29 0 20-14 35-31 35S17 77 17 57c0-23 16-36 30-29z" fill="#7238A6"/>
<path d="M47 28c15-7 32 6 32 29 0 20-14 35-31 35 14-15 15-45-1-64z" fill="#562480"/>
<path d="M27 55c0-7 3-13 8-16" fill="none" stroke="#D9BDF7" stroke-width="4.5" stroke-linecap="round"/>
</svg>`;
