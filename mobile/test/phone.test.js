import '../src/i18n';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { Path } from 'react-native-svg';

import BannerHost from '../components/BannerHost';
import { layOutChart } from '../components/chart/chartLayout';
import Plot from '../components/chart/Plot';
import TextField from '../components/form/TextField';
import Notice from '../components/Notice';
import Sheet from '../components/Sheet';
import { ServicesProvider } from '../src/context/ServicesContext';
import { ThemeProvider } from '../src/theme';

const show = async element => {
    render(
        <ServicesProvider services={{}}>
            <ThemeProvider>{element}</ThemeProvider>
        </ServicesProvider>,
    );
    await waitFor(() => expect(screen.toJSON()).not.toBeNull());
};

beforeEach(() => jest.clearAllMocks());

test('a sheet puts away the keyboard that would cover it', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    await show(<Sheet title="Menu" />);

    expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a screen reader says each problem as it appears, and no hint or advice', async () => {
    await show(
        <>
            <TextField label="Name" error="Fill this in." />
            <TextField label="Note" hint="Only your coach sees it." />
            <Notice message="You are offline." />
            <Notice tone="accent" message="Try one more rep." />
        </>,
    );

    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
        'Fill this in.',
        'You are offline.',
    ]);
});

test('banners rise above the keyboard, and above the footer that rides on it', async () => {
    await show(<BannerHost />);
    await act(async () =>
        fireEvent(screen.root, 'layout', {
            persist: () => {},
            nativeEvent: { layout: { y: 0, height: 712 } },
        }),
    );

    await act(async () =>
        DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
            endCoordinates: { screenY: 500, height: 300 },
        }),
    );

    expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});

test('the chart library’s animation settings reach no path', async () => {
    const size = { width: 300, height: 200 };
    const points = [
        { date: '2027-01-04', value: 71 },
        { date: '2027-01-11', value: 70 },
    ];
    await show(<Plot points={points} layout={layOutChart({ points, scale: 1, ...size })} />);

    fireEvent(screen.root.children[0], 'layout', { nativeEvent: { layout: size } });

    const { props } = screen.UNSAFE_getAllByType(Path).find(shape => shape.props.strokeWidth === 3);
    const given = Object.keys(props).filter(name => props[name] != null);
    expect(given.filter(name => /animat|placeholder/i.test(name))).toEqual([]);
});
