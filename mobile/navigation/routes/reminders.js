import RemindersScreen from '../../screens/client/reminders/RemindersScreen';

export default { client: { Reminders: RemindersScreen } };
