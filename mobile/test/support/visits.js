import { TODAY } from './clock';
import { FULL_DIARY } from './fullDiary';
import { HELEN } from './people';

const { id: clientId, email } = HELEN;
const first = resource => FULL_DIARY[resource][0];

const photo = first('photos');
const plan = first('plans');
const dinner = FULL_DIARY.meals[1];
const exerciseId = first('exercises').id;
const habitId = first('habits').id;
const logId = first('workout-logs').id;
const workoutId = FULL_DIARY['scheduled-workouts'].find(({ date }) => date === TODAY).id;

/** Opened with `params`, the route `shows` this part of the full diary: as text, a label or a field's value. */
const route = (name, params, shows = /\w/) => ({ name, shows, way: [[name, params]] });
const tab = (name, params, shows) => ({ name, shows, way: [['Tabs', { screen: name, params }]] });
const after = (earlier, visit) => ({ ...visit, way: [...earlier.way, ...visit.way] });

const habit = route('Habit', { clientId, habitId }, /A walk/);
const week = route('NutritionWeek', { clientId, date: TODAY }, /612/);
const training = route('WorkoutPlayer', { workoutId, start: true }, /Only as deep/);

const both = [
    route('BestBadges', { clientId }, /Goblet squat/),
    route('ClientHabits', { clientId }, /A walk/),
    route('ComparePhotos', { clientId }, /75.4/),
    route('DeleteAccount'),
    route('ExerciseHistory', { clientId, exerciseId }, /12 kg/),
    habit,
    after(habit, route('HabitEditor', { clientId, habitId }, /A walk/)),
    route('History', { clientId }, /Full body/),
    route('ImageViewer', { images: [{ path: dinner.photoPath, title: dinner.name }], index: 0 }, /Salmon/),
    route('Membership', {}, /£79.99/),
    after(week, route('NutritionTarget', { clientId }, /110/)),
    week,
    route('PhotoViewer', { clientId, photoId: photo.id }, /10 Jan/),
    route('Profile', {}, /Marsh|Clarke/),
    route('Settings', {}, /@damson.example/),
    route('Site', { clientId, site: 'waist' }, /83/),
    route('UnsentChanges'),
    route('WorkoutLog', { clientId, logId }, /The knee grumbled/),
];

/** How everyScreen.test.js opens each route and tab, by who can reach it. */
export const VISITS = {
    stranger: [
        route('ResetPassword', { email }, /helen@/),
        route('SignIn'),
        route('SignInCode', { email }, /helen@/),
        route('SignInLink', { token: 'spent' }),
        route('SignUp', { email }, /helen@/),
    ],

    newcomer: ['Role', 'Name', 'Units', 'Goal', 'Health', 'Coach', 'Notifications', 'Confirm'].map(step =>
        route(`${step}Step`),
    ),

    client: [
        ...both,
        route('Devices', {}, /Wristband/),
        route('GoalReached', { goalId: FULL_DIARY.goals[1].id }, /Full press-ups/),
        route('LineUpPhoto', { photo }),
        route('MealEntry', { date: dinner.date, mealId: dinner.id }, /Salmon/),
        route('NextPlan', {}, /Gym strength/),
        route('PhotoCheckIn'),
        route('Reminders', {}, /A walk/),
        route('WorkoutPlayer', { workoutId }, /Doorway hang/),
        route('WorkoutSummary', { logId }, /Goblet squat/),
        tab('Today', {}, /Full body/),
        tab('Plan', {}, /Strong foundations/),
        tab('Nutrition', {}, /Porridge/),
        tab('Progress', { segment: 'measurements' }, /75.4/),
        tab('Progress', { segment: 'photos' }, /Front, 13 Dec/),
        tab('Progress', { segment: 'goals' }, /Full press-ups/),
        tab('Progress', { segment: 'badges' }, /Goblet squat/),
        tab('Chat', {}, /How is the knee/),
        training,
        after(training, route('FinishWorkout', {}, /Full body/)),
    ],

    coach: [
        ...both,
        route('AssignPlan', { clientId, planId: plan.id }, /Strong foundations/),
        route('ClientDetail', { clientId }, /Strong foundations/),
        route('ClientGoals', { clientId }, /Full press-ups/),
        route('ClientMeal', { clientId, date: dinner.date, mealId: dinner.id }, /Everyone ate it/),
        route('ClientMeasurements', { clientId }, /75.4/),
        route('ClientNutrition', { clientId }, /Porridge/),
        route('ClientPhotos', { clientId }, /Front, 13 Dec/),
        route('ClientPlan', { clientId }, /Full body/),
        route('LibraryExercise', { exerciseId }, /Goblet squat/),
        route('PlanBuilder', { planId: plan.id }, /Full body/),
        route('PlanWorkout', { planId: plan.id, workout: plan.workouts[0] }, /Doorway hang/),
        route('TailorWorkout', { clientId, workoutId }, /Doorway hang/),
        route('Thread', { clientId }, /How is the knee/),
        tab('Clients', {}, /Helen Marsh/),
        tab('Library', { segment: 'exercises' }, /One-arm row/),
        tab('Library', { segment: 'plans' }, /Gym strength/),
        tab('Chat', {}, /How is the knee/),
    ],
};
