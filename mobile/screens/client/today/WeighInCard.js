const WeighInCard = () => null;

export default WeighInCard;
