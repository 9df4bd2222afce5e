import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/Icon';
import { Prepared, PrepareInTurn } from '../components/Prepared';
import { useTheme } from '../src/theme';
import { faces } from '../src/theme/tokens';

const Tab = createBottomTabNavigator();

const PreparedTab = props => <Prepared isShown={useIsFocused()} {...props} />;

/** `tabs` are `{ name, icon, component, unread? }`; false ones are left out. */
const Tabs = ({ tabs }) => {
    const { colors } = useTheme();
    const { t } = useTranslation();

    // Five labels cannot grow on a small phone, so they keep their size, as in the systems' own tab bars.
    const screenOptions = {
        headerShown: false,
        lazy: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.soft,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
            ...faces.caption,
            fontFamily: 'System',
            fontWeight: '600',
            marginHorizontal: -5,
            maxWidth: 96,
        },
        tabBarBadgeStyle: { end: -10, color: colors.onPrimary, fontFamily: 'System', fontWeight: '700' },
        tabBarStyle: { height: 64 + useSafeAreaInsets().bottom, paddingTop: 4 },
    };

    const optionsFor = ({ name, icon, unread }) => {
        const title = t(`common.tab.${name}`);
        return {
            title,
            tabBarAccessibilityLabel: unread
                ? t('common.tabWithUnread', { name: title, count: unread })
                : title,
            tabBarBadge: unread || undefined,
            tabBarIcon: ({ focused }) => (
                <Icon
                    name={focused ? icon : `${icon}-outline`}
                    size={25}
                    tone={focused ? 'primary' : 'soft'}
                />
            ),
        };
    };

    return (
        <PrepareInTurn count={tabs.length}>
            <Tab.Navigator screenOptions={screenOptions}>
                {tabs.filter(Boolean).map((tab, turn) => (
                    <Tab.Screen
                        key={tab.name}
                        name={tab.name}
                        component={tab.component}
                        options={optionsFor(tab)}
                        layout={({ children }) => <PreparedTab turn={turn}>{children}</PreparedTab>}
                    />
                ))}
            </Tab.Navigator>
        </PrepareInTurn>
    );
};

export default Tabs;
