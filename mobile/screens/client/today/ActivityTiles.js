const ActivityTiles = () => null;

export default ActivityTiles;
