import { choose, LOSE_SIGNAL, screen, SERVER_REFUSES, sheet, tab, takePhoto, type } from '../stops.js';

const newClient = [
    screen('today', 'Today'),
    screen('plan', 'Plan', tab('Plan')),
    screen('history', 'History', 'History'),
    screen('exercises', 'History', choose('Exercises')),
    screen('nutrition', 'Nutrition', 'Back', tab('Nutrition')),
    screen('seven-days', 'NutritionWeek', /^Seven days/),
    screen('chat', 'Chat', 'Back', tab('Chat')),
    screen('photos', 'Progress', tab('Progress'), choose('Photos')),
    screen('goals', 'Progress', choose('Goals')),
    screen('badges', 'Progress', choose('Badges')),
    screen('measurements', 'Progress', choose('Measurements')),
    sheet('log-activity', 'Log an activity', tab('Today'), 'Log an activity'),
    sheet('weigh-in', 'Add weight', 'Close', 'Add weight'),
    screen('first-weight', 'Progress', type('Weight', '72.4'), 'Save', tab('Progress')),
    screen('first-check-in', 'PhotoCheckIn', choose('Photos'), 'Add photos'),
    screen('first-photo', 'PhotoCheckIn', takePhoto('Take photo')),
    screen('pending-photo', 'Progress', LOSE_SIGNAL, 'Use photo', 'Back'),
    screen('one-date', 'ComparePhotos', 'Compare'),
];

const loneClient = [
    screen('today', 'Today'),
    sheet('join', 'Join your coach', 'Enter invite code'),
    screen('settings', 'Settings', 'Close', 'Settings'),
    sheet('confirm-email', 'Confirm your email', 'Confirm your email'),
    screen('unsent', 'UnsentChanges', 'Close', /^Unsent changes/),
    screen('devices', 'Devices', 'Back', /^Connected devices/),
    screen('target', 'NutritionTarget', 'Back', 'Back', tab('Nutrition'), /^Set a daily target/),
    screen('meal-errors', 'MealEntry', 'Back', 'Add meal', type('Calories', '6000'), 'Save meal'),
    screen('refused', 'Nutrition', SERVER_REFUSES, [
        type('Name', 'Roasted butternut squash and red lentil soup with a seeded roll'),
        type('Calories', '600'),
        'Save meal',
    ]),
    screen('review', 'UnsentChanges', /^1 change was not sent/),
];

const newCoach = [
    screen('clients', 'Clients'),
    screen('chats', 'Chat', tab('Chat')),
    screen('assign', 'AssignPlan', tab('Library'), choose('Plans'), /^Gentle start/, 'Assign'),
];

const coachWithNothing = [
    screen('exercises', 'Library', tab('Library')),
    screen('new-exercise', 'LibraryExercise', 'New exercise'),
    screen('plans', 'Library', 'Back', choose('Plans')),
    screen('new-plan', 'PlanBuilder', 'New plan'),
    screen('client', 'ClientDetail', 'Back', tab('Clients'), /^Helen/),
    screen('assign', 'AssignPlan', 'Assign a plan'),
    screen('chat', 'Thread', 'Back', 'Message Helen'),
    screen('history', 'History', 'Back', 'History'),
    screen('goals', 'ClientGoals', 'Back', 'Goals'),
    screen('measurements', 'ClientMeasurements', 'Back', 'Measurements'),
    screen('photos', 'ClientPhotos', 'Back', 'Photos'),
    screen('habits', 'ClientHabits', 'Back', 'Habits'),
    screen('nutrition', 'ClientNutrition', 'Back', 'Nutrition'),
    screen('target', 'NutritionTarget', /^Set a daily target/),
    screen('no-match', 'Clients', 'Back', 'Back', 'Back', type('Search clients', 'Zoë')),
    sheet('offline', 'Invite a client', LOSE_SIGNAL, 'Invite a client'),
];

const beginner = [
    screen('plan', 'Plan', tab('Plan')),
    screen('next-plan', 'NextPlan', /^Up next/),
    screen('without-video', 'WorkoutPlayer', 'Back', tab('Today'), 'Start workout'),
];

export default [
    { name: 'empty-client', as: 'newClient', stops: newClient },
    { name: 'empty-without-coach', as: 'loneClient', stops: loneClient },
    { name: 'empty-first-plan', as: 'beginner', stops: beginner },
    { name: 'empty-without-clients', as: 'newCoach', stops: newCoach },
    { name: 'empty-coach', as: 'coachWithNothing', stops: coachWithNothing },
];
