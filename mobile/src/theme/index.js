import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { Appearance, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import deviceStorage from '../offline/deviceStorage';
import { faces, MAX_TEXT_SCALE, palettes, radius, size, space } from './tokens';

const PREFERENCE = 'theme';

const ThemeContext = createContext(null);

const scaleFaces = scale =>
    Object.fromEntries(
        Object.entries(faces).map(([name, face]) => [
            name,
            { ...face, fontSize: face.fontSize * scale, lineHeight: face.lineHeight * scale },
        ]),
    );

export const ThemeProvider = ({ textScale = 1, children }) => {
    const systemScheme = useColorScheme();
    const { fontScale, width } = useWindowDimensions();
    const [preference, setPreference] = useState(null);

    useEffect(() => {
        deviceStorage.read(PREFERENCE).then(
            saved => setPreference(saved ?? 'system'),
            () => setPreference('system'),
        );
    }, []);

    // So that alerts, pickers and the keyboard match. A browser has no such call.
    useEffect(() => {
        Appearance.setColorScheme?.(palettes[preference] ? preference : 'unspecified');
    }, [preference]);

    const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
    const scale = Math.min(fontScale * textScale, MAX_TEXT_SCALE);
    const isCramped = width / scale < 290;

    const theme = useMemo(() => {
        const colors = palettes[isDark ? 'dark' : 'light'];
        return {
            colors,
            isDark,
            radius,
            size,
            space,
            type: scaleFaces(textScale),
            /** How large she has set her text, for what is drawn rather than typeset. */
            scale,
            /** Her text is too large for this screen to hold things side by side. */
            isCramped,
            /** A colour at 12%, to lie behind itself. */
            tint: tone => `${colors[tone]}1F`,
            preference,
            choosePreference: choice => {
                setPreference(choice);
                return deviceStorage.write(PREFERENCE, choice);
            },
        };
    }, [isDark, textScale, scale, isCramped, preference]);

    return preference ? <ThemeContext value={theme}>{children}</ThemeContext> : null;
};

export const useTheme = () => useContext(ThemeContext);

/** Turns a function of the theme into a hook. Its style sheet is built once per theme. */
export const themedStyles = describe => {
    const sheets = new WeakMap();

    const useStyles = () => {
        const theme = useTheme();
        if (!sheets.has(theme)) {
            sheets.set(theme, StyleSheet.create(describe(theme)));
        }
        return sheets.get(theme);
    };
    return useStyles;
};

/** Like `themedStyles`, for one style that also follows from a few names or flags. Each mix is built once. */
export const themedLook = describe => {
    const looksByTheme = new WeakMap();

    const useLook = (...choices) => {
        const theme = useTheme();
        if (!looksByTheme.has(theme)) {
            looksByTheme.set(theme, {});
        }
        const looks = looksByTheme.get(theme);
        const mix = choices.join();
        looks[mix] ??= StyleSheet.create({ look: describe(theme, ...choices) }).look;
        return looks[mix];
    };
    return useLook;
};
