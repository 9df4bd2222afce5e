const WorkoutItemsEditor = () => null;

export default WorkoutItemsEditor;
