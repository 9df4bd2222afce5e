import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import useLayoutSize from '../../src/hooks/useLayoutSize';
import { useTheme } from '../../src/theme';
import AxisLabels from './AxisLabels';
import { layOutChart, nearestIndex, timeOf } from './chartLayout';
import Plot from './Plot';
import Readout from './Readout';

const READOUT_MS = 6000;

export const chartHeight = scale => 140 + 60 * scale;

/**
 * `points` are `{ date, value }`, oldest first, in the units shown. With a `trend` (a point for each of
 * them) they are dots under its line. `goal` is a value, and `summary` is what a screen reader says.
 */
const LineChart = ({ points, trend, goal, formatValue, summary }) => {
    const { scale } = useTheme();
    const height = chartHeight(scale);
    const [{ width }, onLayout, ref] = useLayoutSize();
    const [touched, setTouched] = useState(null);

    const layout = useMemo(
        () =>
            width > 0 && points.length > 0
                ? layOutChart({ points, trend, goal, width, height, scale })
                : null,
        [points, trend, goal, width, height, scale],
    );
    const positions = useMemo(() => layout && points.map(point => layout.x(timeOf(point))), [layout, points]);

    useEffect(() => {
        const timer = touched && setTimeout(() => setTouched(null), READOUT_MS);
        return () => clearTimeout(timer);
    }, [touched]);

    const readPoint = event => setTouched(points[nearestIndex(positions, event.nativeEvent.locationX)]);
    // By its date, since a fetch that ends meanwhile makes every point anew.
    const touchedIndex = points.findIndex(point => point.date === touched?.date);

    return (
        <View ref={ref} accessible role="img" aria-label={summary} style={{ height }} onLayout={onLayout}>
            {layout ? (
                <>
                    <Plot points={points} trend={trend} goal={goal} layout={layout} />
                    <AxisLabels
                        points={points}
                        goal={goal}
                        goalAmount={goal == null ? null : formatValue(goal)}
                        layout={layout}
                    />
                    {touchedIndex < 0 ? null : (
                        <Readout
                            point={points[touchedIndex]}
                            trendValue={trend?.[touchedIndex].value}
                            formatValue={formatValue}
                            layout={layout}
                        />
                    )}
                    {/* Childless, since a touch is measured from the innermost view beneath it. */}
                    <View
                        style={StyleSheet.absoluteFill}
                        onStartShouldSetResponder={() => true}
                        onResponderGrant={readPoint}
                        onResponderMove={readPoint}
                        onResponderTerminate={() => setTouched(null)}
                    />
                </>
            ) : null}
        </View>
    );
};

export default LineChart;
