import HabitEditorScreen from '../../screens/common/habits/HabitEditorScreen';
import HabitListScreen from '../../screens/common/habits/HabitListScreen';
import HabitScreen from '../../screens/common/habits/HabitScreen';

export default {
    both: { ClientHabits: HabitListScreen, Habit: HabitScreen, HabitEditor: HabitEditorScreen },
};
