const PlanScreen = () => null;

export default PlanScreen;
