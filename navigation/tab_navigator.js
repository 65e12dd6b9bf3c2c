import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AccountsScreen } from '../pages/accounts/accounts_screen';
import { PasswordsScreen } from '../pages/passwords/passwords_screen';
import { RemindersScreen } from '../pages/reminders/reminders_screen';
import { SettingsScreen } from '../pages/settings/settings_screen';
import { TodosScreen } from '../pages/todos/todos_screen';
import { renderWithTicks } from '../state/tick_context';
import { TabBar } from './tab_bar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
    return (
        <Tab.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} />}
        >
            <Tab.Screen name="Accounts" component={AccountsScreen} layout={renderWithTicks} />
            <Tab.Screen name="Reminders" component={RemindersScreen} layout={renderWithTicks} />
            <Tab.Screen name="Todos" component={TodosScreen} />
            <Tab.Screen name="Passwords" component={PasswordsScreen} />
            <Tab.Screen name="Settings" component={SettingsScreen} layout={renderWithTicks} />
        </Tab.Navigator>
    );
}
