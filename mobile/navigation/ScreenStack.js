import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

const Stack = createStackNavigator();

/** `routes` maps each name to a screen, or to `{ component, options }`. The first one opens. */
const ScreenStack = ({ routes }) => {
    const animation = useReducedMotion() ? 'none' : undefined;

    return (
        <Stack.Navigator screenOptions={{ headerShown: false, animation, cardStyle: { flex: 1 } }}>
            {Object.entries(routes).map(([name, route]) => (
                <Stack.Screen key={name} name={name} {...(route.component ? route : { component: route })} />
            ))}
        </Stack.Navigator>
    );
};

export default ScreenStack;
