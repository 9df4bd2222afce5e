const AddMeasurementButton = () => null;

export default AddMeasurementButton;
