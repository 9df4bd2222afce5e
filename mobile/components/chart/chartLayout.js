import { daysBetween } from '@damson/domain/dates';
import { clamp, formatNumber } from '@damson/domain/numbers';
import { scaleLinear, scaleUtc } from 'd3-scale';

const DIGIT_WIDTH = 7.6;
const LINE_HEIGHT = 17;
const DATE_WIDTH = 48;
const EDGE = 8;

// A goal further off than this many times the spread of the data would flatten the line.
const GOAL_REACH = 3;

export const timeOf = point => Date.parse(point.date);

/** About `count` of `points`, evenly picked, with the first and the last. */
export const thinned = (points, count) => {
    const every = Math.ceil(points.length / count);
    return points.filter((_, index) => index % every === 0 || index === points.length - 1);
};

const valueAxis = (values, goal) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const reach = GOAL_REACH * Math.max(high - low, high * 0.025);
    const showsGoal = goal != null && goal >= low - reach && goal <= high + reach;
    const [min, max] = showsGoal ? [Math.min(low, goal), Math.max(high, goal)] : [low, high];
    const margin = min === max ? 1 : Math.max((max - min) * 0.08, 0.2);
    return { domain: [Math.max(0, min - margin), max + margin], showsGoal };
};

const roundValues = domain => {
    const { ticks } = scaleLinear().domain(domain);
    return ticks(4).length > 5 ? ticks(2.5) : ticks(4);
};

const dateStyle = (day, days) => {
    if (!days.every(other => other.endsWith('-01'))) {
        return 'short';
    }
    return day.endsWith('-01-01') && daysBetween(days[0], days.at(-1)) > 200 ? 'year' : 'month';
};

/** As many round dates as fit side by side, or else the two ends, or else the last. */
const dateTicks = (x, ends, { width, dateWidth }) => {
    const placed = (date, style) => ({
        date,
        style,
        left: clamp(x(Date.parse(date)) - dateWidth / 2, 0, width + EDGE - dateWidth),
    });
    const days = scaleUtc()
        .domain(x.domain())
        .ticks(5)
        .map(tick => tick.toISOString())
        .filter(tick => tick.endsWith('T00:00:00.000Z'))
        .map(tick => tick.slice(0, 10));

    const fits = ticks =>
        ticks.length > 1 && ticks.slice(1).every((tick, index) => tick.left - ticks[index].left >= dateWidth);

    const round = days.map(day => placed(day, dateStyle(day, days)));
    const sparser = [1, 2, 3, 4].map(every => round.filter((_, index) => index % every === 0));
    const atEnds = ends.map(day => placed(day, 'short'));
    return [...sparser, atEnds].find(fits) ?? atEnds.slice(1);
};

/** Where everything goes in a chart of `width` and `height`, with her text at `scale`. */
export const layOutChart = ({ points, trend = [], goal, width, height, scale }) => {
    const values = [...points, ...trend].map(point => point.value);
    const { domain, showsGoal } = valueAxis(values, goal);
    const valueTicks = roundValues(domain)
        .filter(value => Number.isInteger(value) || !values.every(Number.isInteger))
        .map(value => ({ value, label: formatNumber(value, 2) }));

    const lineHeight = LINE_HEIGHT * scale;
    const dateWidth = DATE_WIDTH * scale;
    const gutter = Math.max(...valueTicks.map(tick => tick.label.length)) * DIGIT_WIDTH * scale + EDGE;
    const inset = { top: lineHeight, right: EDGE, bottom: lineHeight + EDGE, left: gutter + EDGE };

    // A lone point needs time on both sides to stand in the middle.
    const [first, last] = [points[0], points.at(-1)];
    const slack = first.date === last.date ? 1 : 0;
    const x = scaleLinear()
        .domain([timeOf(first) - slack, timeOf(last) + slack])
        .range([inset.left, width - inset.right]);

    return {
        width,
        height,
        inset,
        gutter,
        lineHeight,
        dateWidth,
        showsGoal,
        valueTicks,
        dateTicks: dateTicks(x, [first.date, last.date], { width, dateWidth }),
        x,
        y: scaleLinear()
            .domain(domain)
            .range([height - inset.bottom, inset.top]),
    };
};

/** The index of the one of `positions` that is nearest to `touchX`. */
export const nearestIndex = (positions, touchX) =>
    positions.reduce(
        (best, position, index) =>
            Math.abs(position - touchX) < Math.abs(positions[best] - touchX) ? index : best,
        0,
    );
