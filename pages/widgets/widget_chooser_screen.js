import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty_state';
import { Screen } from '../../components/screen';
import { StackHeader } from '../../components/stack_header';
import { useCore } from '../../state/core_context';
import { ReminderPicker } from './reminder_picker';

/** `widgetId` comes from a link, so it is checked against the widgets that exist. */
export function WidgetChooserScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { widgets, crashReports } = useCore();
    const insets = useSafeAreaInsets();
    const [status, setStatus] = useState('loading');
    const { widgetId } = route.params;

    useEffect(() => {
        widgets.listBindableIds().then(
            (widgetIds) => setStatus(widgetIds.includes(widgetId) ? 'found' : 'missing'),
            (error) => {
                crashReports.recordError(error);
                setStatus('missing');
            },
        );
    }, [widgets, crashReports, widgetId]);

    return (
        <Screen style={{ paddingBottom: insets.bottom }}>
            <StackHeader title={t('widgets.chooser.title')} />
            {status === 'found' && <ReminderPicker widgetId={widgetId} />}
            {status === 'missing' && (
                <EmptyState
                    icon="widgets-outline"
                    title={t('widgets.chooser.missingTitle')}
                    message={t('widgets.chooser.missingMessage')}
                >
                    <Button
                        label={t('widgets.help.title')}
                        onPress={() => navigation.replace('WidgetHelp')}
                    />
                </EmptyState>
            )}
        </Screen>
    );
}
