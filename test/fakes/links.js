import { createLinksAdapter } from '../../adapters/links';
import { createEmitter } from './emitter';

export function createFakeLinks(Notifications) {
    const urlEvents = createEmitter();
    let initialUrl = null;

    const Linking = {
        getInitialURL: async () => initialUrl,
        addEventListener: (eventName, listener) => urlEvents.addListener(listener),
    };

    return {
        ...createLinksAdapter({ Linking, Notifications }),

        setInitialUrl(url) {
            initialUrl = url;
        },
        open: (url) => urlEvents.emit({ url }),
    };
}
