import { curveBasis, curveMonotoneX } from 'd3-shape';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { G, Path } from 'react-native-svg';
import { LineChart } from 'react-native-svg-charts';

import { useTheme } from '../../src/theme';
import { thinned, timeOf } from './chartLayout';

const MOST_TREND_POINTS = 200;
const MOST_MARKED_POINTS = 40;

// The library always passes these three settings on to its path. Null keeps its defaults out of them, and in a
// browser, `is` tells React that the path has props beyond SVG's own.
const STILL = { animate: null, animationDuration: null };
const STILL_PATH = { renderPlaceholder: null, is: 'chart-line' };

const STROKE = { strokeWidth: 3, strokeLinecap: 'round', strokeLinejoin: 'round' };

// The library hands its scales to each child, and a shape would pass them on to the platform.
const Layer = ({ children }) => <G>{children}</G>;

/** One path of round-capped specks, so that years of readings are a single native view. */
const Dots = ({ points, layout: { x, y }, size, color, opacity }) => (
    <Path
        d={points.map(point => `M${x(timeOf(point)).toFixed(1)} ${y(point.value).toFixed(1)}h0.01`).join('')}
        fill="none"
        stroke={color}
        strokeOpacity={opacity}
        strokeWidth={size}
        strokeLinecap="round"
    />
);

const Plot = ({ points, trend, goal, layout }) => {
    const { colors, isDark } = useTheme();
    const { x, y, inset, gutter, width, valueTicks, showsGoal } = layout;
    const line = trend ? thinned(trend, MOST_TREND_POINTS) : points;
    const marked = trend || points.length > MOST_MARKED_POINTS ? line.slice(-1) : points;
    const across = value => `M${gutter} ${y(value)}H${width}`;

    return (
        <LineChart
            style={StyleSheet.absoluteFill}
            data={line}
            xAccessor={({ item }) => timeOf(item)}
            yAccessor={({ item }) => item.value}
            xMin={x.domain()[0]}
            xMax={x.domain()[1]}
            yMin={y.domain()[0]}
            yMax={y.domain()[1]}
            contentInset={inset}
            curve={trend ? curveBasis : curveMonotoneX}
            svg={{ ...STILL_PATH, ...STROKE, stroke: colors.primary }}
            {...STILL}
        >
            <Layer belowChart>
                <Path d={valueTicks.map(tick => across(tick.value)).join('')} stroke={colors.line} />
                {showsGoal ? (
                    <Path d={across(goal)} stroke={colors.success} strokeWidth={1.5} strokeDasharray="5 4" />
                ) : null}
                {trend ? (
                    <Dots
                        points={points}
                        layout={layout}
                        size={points.length > 120 ? 3 : 5.5}
                        color={colors.primary}
                        opacity={isDark ? 0.5 : 0.38}
                    />
                ) : null}
            </Layer>
            <Layer>
                <Dots points={marked} layout={layout} size={12} color={colors.card} />
                <Dots points={marked} layout={layout} size={8} color={colors.primary} />
            </Layer>
        </LineChart>
    );
};

export default memo(Plot);
