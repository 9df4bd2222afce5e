import {
    choose,
    loading,
    openLink,
    screen,
    SERVER_FAILS,
    SERVER_STALLS,
    type,
    TYPE_MAILED_CODE,
} from '../stops.js';

const welcome = [
    screen('sign-in', 'SignIn'),
    screen('sign-up', 'SignUp', 'Sign up'),
    screen('sign-up-errors', 'SignUp', 'Create account'),
    screen('reset', 'ResetPassword', 'Back', type('Email', 'nora@damson.example'), 'Forgot password?'),
    screen('code', 'SignInCode', 'Back', 'Email me a sign-in link'),
    screen('role', 'RoleStep', TYPE_MAILED_CODE),
    screen('coach-name', 'NameStep', choose(/^I’m a coach/), 'Continue'),
    screen('coach-units', 'UnitsStep', type('Your name', 'Nora Quinn'), 'Continue'),
];

const onboarding = [
    screen('name', 'NameStep', [
        'Sign up',
        choose(/^I’m training/),
        type('Email', 'maya@damson.example'),
        type('Password', 'a long password'),
        'Create account',
    ]),
    screen('units', 'UnitsStep', type('Your name', 'Maya Lund'), type('Year of birth', '1972'), 'Continue'),
    screen('goal', 'GoalStep', type('Height', '168'), 'Continue'),
    screen('health', 'HealthStep', choose(/^Build muscle/), 'Continue'),
    screen('coach', 'CoachStep', 'Continue'),
    screen('notifications', 'NotificationsStep', 'I don’t have a code'),
    screen('confirm', 'ConfirmStep', 'Not now'),
    screen('failed', 'Today', SERVER_FAILS, 'Do this later'),
    loading('loading', 'Today', SERVER_STALLS, 'Retry'),
];

const spentLink = [screen('spent', 'SignInLink', openLink('/sign-in?token=spent'))];

export default Object.entries({ welcome, onboarding, 'mailed-link': spentLink }).map(([name, stops]) => ({
    name,
    as: 'stranger',
    stops,
}));
