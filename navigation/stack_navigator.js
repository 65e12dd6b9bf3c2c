import { createStackNavigator } from '@react-navigation/stack';
import { Easing, Keyboard, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AccountDetailScreen } from '../pages/accounts/account_detail_screen';
import { AccountEditScreen } from '../pages/accounts/account_edit_screen';
import { GroupsScreen } from '../pages/groups/groups_screen';
import { NoteEditScreen } from '../pages/notes/note_edit_screen';
import { ChangePasswordScreen } from '../pages/settings/change_password_screen';
import { WidgetChooserScreen } from '../pages/widgets/widget_chooser_screen';
import { WidgetHelpScreen } from '../pages/widgets/widget_help_screen';
import { renderWithTicks } from '../state/tick_context';
import { durations } from '../theme/tokens';
import { TabNavigator } from './tab_navigator';

const Stack = createStackNavigator();

const TRANSITION = {
    animation: 'timing',
    config: { duration: durations.mediumMs, easing: Easing.out(Easing.cubic) },
};

// After a blocked swipe back, the built-in handling would reopen the keyboard over the dialog.
const EDITOR_PROPS = {
    options: { keyboardHandlingEnabled: false },
    listeners: { blur: () => Keyboard.dismiss() },
};

// A link to another note then opens above an editor, instead of replacing its params.
const getNoteRouteId = ({ params }) => params.noteId ?? 'new';
const getWidgetRouteId = ({ params }) => params.widgetId;

export function StackNavigator() {
    const isMotionReduced = useReducedMotion();
    const screenOptions = {
        headerShown: false,
        cardStyle: { flex: 1 },
        animation: isMotionReduced ? 'none' : 'slide_from_right',
        // The default is false without an animation.
        gestureEnabled: Platform.OS === 'ios',
        transitionSpec: { open: TRANSITION, close: TRANSITION },
    };

    return (
        <Stack.Navigator screenOptions={screenOptions}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
                name="AccountDetail"
                component={AccountDetailScreen}
                layout={renderWithTicks}
            />
            <Stack.Screen name="AccountEdit" component={AccountEditScreen} {...EDITOR_PROPS} />
            <Stack.Screen
                name="NoteEdit"
                component={NoteEditScreen}
                {...EDITOR_PROPS}
                getId={getNoteRouteId}
                layout={renderWithTicks}
            />
            <Stack.Screen name="Groups" component={GroupsScreen} />
            <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
            <Stack.Screen name="WidgetHelp" component={WidgetHelpScreen} />
            <Stack.Screen
                name="WidgetChooser"
                component={WidgetChooserScreen}
                getId={getWidgetRouteId}
                layout={renderWithTicks}
            />
        </Stack.Navigator>
    );
}
