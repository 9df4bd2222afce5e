const TodayReminders = () => null;

export default TodayReminders;
