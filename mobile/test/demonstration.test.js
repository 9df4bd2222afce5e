import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import Demonstration from '../components/demonstration/Demonstration';
import { TORSO } from '../components/demonstration/drawing/figure';
import { MOVEMENTS } from '../components/demonstration/movements';
import ScreenStack from '../navigation/ScreenStack';
import { ThemeProvider } from '../src/theme';
import { pass } from './support/clock';

jest.mock('react-native-reanimated', () => ({
    __esModule: true,
    ...jest.requireActual('react-native-reanimated'),
    useReducedMotion: jest.fn(),
}));

const LABEL = 'How it is done';

/** Passes time in short steps, as React would otherwise join all the frames into one redraw. */
const passSecond = async () => {
    for (let step = 0; step < 100; step += 1) {
        await pass(10);
    }
};

const show = async props => {
    const navigation = createNavigationContainerRef();
    const onRender = jest.fn();
    const Exercise = () => (
        <Profiler id="demonstration" onRender={onRender}>
            <Demonstration name="goblet_squat" label={LABEL} {...props} />
        </Profiler>
    );

    render(
        <ThemeProvider>
            <NavigationContainer ref={navigation}>
                <ScreenStack routes={{ Exercise, Other: () => null }} />
            </NavigationContainer>
        </ThemeProvider>,
    );
    await pass(10);

    const redrawsInASecond = async () => {
        onRender.mockClear();
        await passSecond();
        return onRender.mock.calls.length;
    };
    return { navigation, redrawsInASecond };
};

const figures = () => screen.UNSAFE_queryAllByType(Path).filter(path => path.props.d === TORSO[0].d);

const nativeMatrices = () => screen.UNSAFE_getAllByType('RNSVGGroup').map(group => group.props.matrix);

beforeEach(() => {
    useReducedMotion.mockReturnValue(false);
});

test.each(Object.keys(MOVEMENTS))('%s is drawn as one labelled picture', async name => {
    await show({ name });

    expect(screen.getByRole('img', { name: LABEL })).toBeOnTheScreen();
    expect(figures()).toHaveLength(1);
});

test('she moves without any path being drawn again', async () => {
    await show();
    const [matrices, pathProps] = [nativeMatrices(), figures()[0].props];

    await passSecond();

    expect(nativeMatrices()).not.toEqual(matrices);
    expect(figures()[0].props).toBe(pathProps);
});

test('she stops while another screen is in front, and moves again afterwards', async () => {
    const { navigation, redrawsInASecond } = await show();

    act(() => navigation.navigate('Other'));
    expect(await redrawsInASecond()).toBe(0);

    act(() => navigation.goBack());
    const redraws = await redrawsInASecond();
    expect(redraws).toBeGreaterThan(25);
    expect(redraws).toBeLessThan(35);
});

test('a thumbnail never redraws', async () => {
    const { redrawsInASecond } = await show({ still: true });

    expect(figures()).toHaveLength(1);
    expect(await redrawsInASecond()).toBe(0);
});

test('with motion reduced, the start and the end stand side by side', async () => {
    useReducedMotion.mockReturnValue(true);
    const { redrawsInASecond } = await show();

    expect(figures()).toHaveLength(2);
    expect(await redrawsInASecond()).toBe(0);
});

test('a name that this version has no drawing for leaves a plain backdrop', async () => {
    await show({ name: 'cartwheel' });

    expect(figures()).toHaveLength(0);
});
