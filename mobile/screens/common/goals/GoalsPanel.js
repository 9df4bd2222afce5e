const GoalsPanel = () => null;

export default GoalsPanel;
