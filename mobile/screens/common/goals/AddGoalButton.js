const AddGoalButton = () => null;

export default AddGoalButton;
