const TodayWorkouts = () => null;

export default TodayWorkouts;
