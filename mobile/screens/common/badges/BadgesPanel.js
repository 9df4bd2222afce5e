const BadgesPanel = () => null;

export default BadgesPanel;
