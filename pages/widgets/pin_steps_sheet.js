import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { PIN_TIMEOUT_MINUTES } from '../../core/widgets/pinning';
import { WidgetSteps } from './widget_steps';

/** For an iOS `slotId`, or without one for an Android launcher that has no pin prompt. */
export function PinStepsSheet({ note: { name }, slotId, onDismiss }) {
    const { t } = useTranslation();
    const slot = slotId && t(`widgets.sources.${slotId}`);
    const message = slotId
        ? t('widgets.add.pinned', { name, slot })
        : t('widgets.add.manual', { name, minuteCount: PIN_TIMEOUT_MINUTES });
    const steps = slotId
        ? [
              t('widgets.ios.open'),
              t('widgets.ios.addReminder'),
              t('widgets.ios.configureSlot', { slot }),
          ]
        : [t('widgets.android.open'), t('widgets.android.addReminder')];

    return (
        <Sheet title={t('widgets.add.action')} onDismiss={onDismiss}>
            <Banner tone="accent" icon="pin-outline" message={message} />
            <WidgetSteps steps={steps} />
            <Button label={t('common.done')} onPress={onDismiss} />
        </Sheet>
    );
}
