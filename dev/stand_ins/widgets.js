import { SLOT_IDS } from '../../core/widgets/widget_ids';

const ANDROID_WIDGET_IDS = ['1'];

/** A browser has no home screen. As Android, it has one Reminder widget and no pin prompt. */
export function createBrowserWidgets(platform) {
    return {
        platform,
        listBindableIds: async () => (platform === 'ios' ? SLOT_IDS : ANDROID_WIDGET_IDS),
        async update() {},
        requestPin: async () => false,
    };
}
