import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../../components/card';
import { Divider } from '../../components/divider';
import { OptionRow } from '../../components/option_row';
import { Screen } from '../../components/screen';
import { SectionLabel } from '../../components/section_label';
import { StackHeader } from '../../components/stack_header';
import { useCore } from '../../state/core_context';
import { spacing } from '../../theme/tokens';
import { SlotList } from './slot_list';
import { WidgetPicture } from './widget_picture';
import { WidgetSteps } from './widget_steps';

export function WidgetHelpScreen() {
    const { t } = useTranslation();
    const { platform } = useCore().widgets;
    const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
    const steps = ['open', 'add', 'configure'].map((step) => t(`widgets.${platform}.${step}`));

    return (
        <Screen>
            <StackHeader title={t('widgets.help.title')} />
            <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
                <WidgetPicture />
                <SectionLabel label={t('widgets.help.steps')} />
                <Card style={styles.steps}>
                    <WidgetSteps steps={steps} />
                </Card>
                {platform === 'ios' && (
                    <>
                        <SectionLabel label={t('widgets.help.slots')} />
                        <SlotList />
                    </>
                )}
                <SectionLabel label={t('widgets.help.notes')} />
                <Card style={styles.notes}>
                    <OptionRow
                        icon="shield-check-outline"
                        label={t('widgets.help.privacyTitle')}
                        description={t(`widgets.${platform}.privacy`)}
                    />
                    <Divider />
                    <OptionRow
                        icon="update"
                        label={t('widgets.help.refreshTitle')}
                        description={t(`widgets.${platform}.refresh`)}
                    />
                </Card>
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.gutter },
    steps: { padding: spacing.lg },
    notes: { gap: spacing.xs, paddingVertical: spacing.xs },
});
