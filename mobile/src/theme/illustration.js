const person = {
    skin: '#DDA07C',
    skinShade: '#BC7D5B',
    features: '#43281F',
    lips: '#A8504C',
    streak: '#D9D2D6',
};

/** `far` holds the darker colours of the limbs and weights on her other side. */
const withFarSide = (near, far) => ({ near, far: { ...near, ...far } });

export const illustrationColors = {
    light: withFarSide(
        {
            ...person,
            floor: '#DDCEEB',
            mat: '#B79CD3',
            frame: '#B9ABC9',
            pad: '#8D7CA3',
            iron: '#25202B',
            steel: '#9A93A5',
            band: '#D9772B',
            hair: '#59382C',
            top: '#1B8AA6',
            leggings: '#7B41B0',
            seam: '#A678D1',
            shoe: '#FFFFFF',
            sole: '#544C5E',
        },
        {
            skin: '#BC7D5B',
            skinShade: '#A56A4B',
            leggings: '#4F2479',
            seam: '#4F2479',
            shoe: '#CFC6D9',
            iron: '#665E70',
        },
    ),
    dark: withFarSide(
        {
            ...person,
            floor: '#241933',
            mat: '#5D4680',
            frame: '#5B4C72',
            pad: '#7C6B96',
            iron: '#D5D0DD',
            steel: '#8A8194',
            band: '#F4B566',
            hair: '#94604A',
            top: '#55BBD9',
            leggings: '#A878DE',
            seam: '#CBA3F5',
            shoe: '#F4F1F7',
            sole: '#A79DB5',
        },
        {
            skin: '#B47857',
            skinShade: '#9C6446',
            leggings: '#7A52AB',
            seam: '#7A52AB',
            shoe: '#B5ACC2',
            iron: '#9A92A7',
        },
    ),
};
