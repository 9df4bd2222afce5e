const WeekTile = () => null;

export default WeekTile;
