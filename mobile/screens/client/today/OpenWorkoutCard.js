const OpenWorkoutCard = () => null;

export default OpenWorkoutCard;
