import { choose, LOSE_SIGNAL, screen, sheet, tab, takePhoto, tick, type } from '../stops.js';

const WORKOUT = /^(Lower|Upper|Full) body/;

const training = [
    screen('today', 'Today'),
    sheet('workout-menu', WORKOUT, /^Options for/),
    screen('plan', 'Plan', 'Close', tab('Plan')),
    screen('overview', 'WorkoutPlayer', /body Today/),
    sheet('exercise', /./, /rest \d/),
    screen('player', 'WorkoutPlayer', 'Close', 'Start workout'),
    screen('resting', 'WorkoutPlayer', 'Increase Weight', 'Log set 1'),
    sheet('set', 'Set 1', /^Set 1:/),
    sheet('exercise-menu', /./, 'Close', /^Options for/),
    sheet('all-exercises', 'All exercises', 'All exercises'),
    screen('timed-set', 'WorkoutPlayer', /× \d+\ss/, 'Start timer'),
    screen('left-open', 'Today', 'Stop and log', 'Leave the workout open', tab('Today')),
    screen('finish', 'FinishWorkout', 'Save'),
    screen('summary', 'WorkoutSummary', 'Save workout'),
    screen('goal-reached', 'GoalReached', 'Done'),
    screen('history', 'History', 'Carry on', tab('Plan'), 'History'),
    screen('log', 'WorkoutLog', WORKOUT),
    sheet('log-details', 'Edit details', 'Edit details'),
    screen('exercises', 'History', 'Close', 'Back', choose('Exercises')),
    screen('exercise-history', 'ExerciseHistory', /Best \d+ lb/),
];

const progress = [
    screen('measurements', 'Progress', tab('Progress')),
    sheet('add-measurements', 'Add measurements', 'Add measurements'),
    screen('site', 'Site', 'Close', /^Waist/),
    sheet('reading', 'Edit reading', /\d in$/),
    screen('photos', 'Progress', 'Close', 'Back', choose('Photos')),
    screen('compare', 'ComparePhotos', 'Compare'),
    screen('slider', 'ComparePhotos', choose('Slider')),
    sheet('compare-date', 'Earlier date', /^Earlier date/),
    screen('enlarged', 'ImageViewer', 'Close', choose('Side by side'), /^Front, /),
    screen('photo', 'PhotoViewer', 'Back', 'Back', /^Front, /),
    screen('line-up', 'LineUpPhoto', 'Line it up'),
    screen('check-in', 'PhotoCheckIn', 'Back', 'Back', 'Add photos'),
    screen('new-photo', 'PhotoCheckIn', takePhoto('Take photo'), 'Make larger'),
    screen('goals', 'Progress', 'Back', 'Discard', choose('Goals')),
    sheet('new-goal', 'Set a goal', 'Set a goal'),
    sheet('goal-menu', 'Weight', 'Close', 'Options for Weight'),
    sheet('goal-progress', 'Full press-ups', 'Close', 'Update progress'),
    screen('badges', 'Progress', 'Close', choose('Badges')),
    screen('bests', 'BestBadges', 'See all personal bests'),
];

const daily = [
    sheet('count', 'Water', /^Water/),
    screen('habit', 'Habit', 'Close', /^Open Protein/),
    screen('habits', 'ClientHabits', 'Back', 'All habits'),
    screen('new-habit', 'HabitEditor', 'Add a habit'),
    screen('nutrition', 'Nutrition', 'Back', 'Back', tab('Nutrition')),
    sheet('ideas', /^Ideas for/, /to go/),
    screen('new-meal', 'MealEntry', 'Close', 'Add meal'),
    screen('food-search', 'MealEntry', type('Search foods', 'egg')),
    sheet('serving', /^Egg/, /^Egg/),
    screen('meal', 'MealEntry', 'Close', 'Back', /g protein.*kcal$/),
    screen('seven-days', 'NutritionWeek', 'Back', /^Seven days/),
    screen('chat', 'Chat', 'Back', tab('Chat')),
    sheet('chat-photo', 'Add a photo', 'Add a photo'),
    screen('settings', 'Settings', 'Close', tab('Today'), 'Settings'),
    sheet('password', 'Change password', 'Change password'),
    screen('profile', 'Profile', 'Close', /^Edit profile/),
    screen('reminders', 'Reminders', 'Back', /^Reminders/),
    screen('devices', 'Devices', 'Back', /^Connected devices/),
    screen('membership', 'Membership', 'Back', /^Membership/),
    screen('delete-account', 'DeleteAccount', 'Back', 'Delete account'),
    screen('offline', 'Today', 'Back', 'Back', LOSE_SIGNAL, tick(/^Wind down/)),
    screen('unsent', 'UnsentChanges', 'Settings', /^Unsent changes/),
];

export default Object.entries({ training, progress, daily }).map(([name, stops]) => ({
    name: `client-${name}`,
    as: 'sampleClient',
    stops,
}));
