import { createEmitter } from './emitter';
import { createLinksAdapter } from '../../adapters/links';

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
