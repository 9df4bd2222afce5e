const useReminderSync = () => null;

export default useReminderSync;
