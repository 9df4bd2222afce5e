const JoinCoachCard = () => null;

export default JoinCoachCard;
