import ResetPasswordScreen from '../screens/auth/ResetPasswordScreen';
import SignInCodeScreen from '../screens/auth/SignInCodeScreen';
import SignInLinkScreen from '../screens/auth/SignInLinkScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SignUpScreen from '../screens/auth/SignUpScreen';
import ScreenStack from './ScreenStack';

const authRoutes = {
    SignIn: SignInScreen,
    SignUp: SignUpScreen,
    SignInCode: SignInCodeScreen,
    SignInLink: SignInLinkScreen,
    ResetPassword: ResetPasswordScreen,
};

const AuthNavigator = () => <ScreenStack routes={authRoutes} />;

export default AuthNavigator;
