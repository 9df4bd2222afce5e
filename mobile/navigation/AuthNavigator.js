import SignInScreen from '../screens/auth/SignInScreen';
import ScreenStack from './ScreenStack';

const routes = { SignIn: SignInScreen };

const AuthNavigator = () => <ScreenStack routes={routes} />;

export default AuthNavigator;
