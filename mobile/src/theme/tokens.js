// For whatever lies over a photo or a video, in either theme.
const overMedia = { scrim: 'rgba(30, 24, 36, 0.86)', onScrim: '#FFFFFF', cinema: '#000000' };

export const palettes = {
    light: {
        ground: '#F8F6F9',
        card: '#FFFFFF',
        sunken: '#F0ECF3',
        raised: '#FFFFFF',
        line: '#E3DDE8',
        outline: '#8A8194',
        text: '#1E1824',
        soft: '#544C5E',
        primary: '#5E2A8A',
        onPrimary: '#FFFFFF',
        primaryTint: '#F0E7F8',
        accent: '#0A5F80',
        success: '#1B663D',
        warning: '#8F4500',
        danger: '#AE2219',
        ...overMedia,
    },
    dark: {
        ground: '#121014',
        card: '#1D1A21',
        sunken: '#29252F',
        raised: '#3D3547',
        line: '#35303C',
        outline: '#7D7488',
        text: '#F4F1F7',
        soft: '#BDB6C7',
        primary: '#CBA3F5',
        onPrimary: '#24103A',
        primaryTint: '#322445',
        accent: '#6CC6EA',
        success: '#6BD39A',
        warning: '#F4B566',
        danger: '#FF8F86',
        ...overMedia,
    },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { control: 12, card: 16, pill: 20, sheet: 24, round: 999 };

export const size = { target: 48, control: 52, row: 64, content: 640 };

export const MAX_TEXT_SCALE = 2;

const face = (fontSize, lineHeight, fontWeight) => ({ fontSize, lineHeight, fontWeight });

export const faces = {
    figure: face(36, 42, '800'),
    display: face(30, 36, '800'),
    title: face(26, 32, '800'),
    stat: face(22, 28, '800'),
    section: face(18, 24, '700'),
    strong: face(17, 22, '700'),
    row: face(17, 22, '500'),
    body: face(16, 22, '400'),
    label: face(14, 19, '700'),
    detail: face(14, 19, '400'),
    caption: face(13, 17, '500'),
};
