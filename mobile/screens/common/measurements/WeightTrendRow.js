const WeightTrendRow = () => null;

export default WeightTrendRow;
