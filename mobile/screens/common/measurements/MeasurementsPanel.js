const MeasurementsPanel = () => null;

export default MeasurementsPanel;
