import { choose, screen, sheet, tab, tick, type } from '../stops.js';

const WORKOUT = /^(Lower|Upper|Full) body/;

const clients = [
    screen('clients', 'Clients'),
    sheet('invite', 'Invite a client', 'Invite a client'),
    screen('in-pain', 'ClientDetail', 'Close', /^Amara/),
    screen('client', 'ClientDetail', 'Back', /^Helen/),
    screen('history', 'History', 'History'),
    screen('log', 'WorkoutLog', WORKOUT),
    screen('reply', 'Thread', /^Reply about/),
    screen('measurements', 'ClientMeasurements', 'Back', 'Back', 'Back', 'Measurements'),
    screen('photos', 'ClientPhotos', 'Back', 'Photos'),
    screen('photo', 'PhotoViewer', /^Front, /),
    screen('goals', 'ClientGoals', 'Back', 'Back', 'Goals'),
    screen('habits', 'ClientHabits', 'Back', 'Habits'),
    screen('habit', 'Habit', /^Water/),
    screen('nutrition', 'ClientNutrition', 'Back', 'Back', 'Nutrition', 'Previous day'),
    screen('meal', 'ClientMeal', /^Photo of/),
    screen('target', 'NutritionTarget', 'Back', /^Daily target/),
    screen('plan', 'ClientPlan', 'Back', 'Back', 'Whole plan'),
    sheet('workout-menu', WORKOUT, /^Options for/),
    screen('tailor', 'TailorWorkout', 'Tailor this workout'),
    sheet('plan-menu', 'Strong foundations', 'Back', 'Manage'),
    screen('assign', 'AssignPlan', /^Replace plan/, choose(/^Gym strength/)),
    sheet('assign-clients', 'Clients', /Add or remove clients/),
    screen('chats', 'Chat', 'Close', 'Back', 'Back', 'Back', tab('Chat')),
    screen('settings', 'Settings', 'Settings'),
    screen('plan-ending', 'ClientDetail', 'Back', tab('Clients'), /^Carol/),
    screen('paused', 'ClientPlan', 'Whole plan', 'Manage', /^Pause plan/),
];

const library = [
    screen('exercises', 'Library', tab('Library')),
    screen('filmed', 'LibraryExercise', type('Search exercises', 'goblet'), /^Goblet squat/),
    screen('drawn', 'LibraryExercise', 'Back', type('Search exercises', 'plank'), /plank.*Time/i),
    screen('plans', 'Library', 'Back', choose('Plans')),
    screen('builder', 'PlanBuilder', /^Strong foundations/),
    sheet('plan-menu', 'Strong foundations', 'Plan options'),
    sheet('repeat', 'Repeat week 1', 'Close', 'Repeat week'),
    sheet('workout-menu', WORKOUT, 'Close', /^Options for/),
    sheet('copy', /^Copy/, 'Copy to other days'),
    screen('workout', 'PlanWorkout', 'Close', /^Mon\b/),
    sheet('target', /./, /rest \d/),
    sheet('swap', 'Swap for', 'Swap'),
    sheet('new-exercise', 'New exercise', 'Create an exercise'),
    sheet('picker', 'Add exercises', 'Close', 'Add exercises', tick(/./)),
    screen('reorder', 'PlanWorkout', 'Add 1 exercise', 'Reorder'),
    sheet('in-use', /on this plan$/, 'Done', 'Save plan'),
];

export default Object.entries({ clients, library }).map(([name, stops]) => ({
    name: `coach-${name}`,
    as: 'sampleCoach',
    stops,
}));
