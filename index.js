import { registerRootComponent } from 'expo';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import App from './App';
import { createPhoneAdapters } from './adapters';
import { createWidgetTaskHandler } from './widgets/android/task_handler';

const adapters = createPhoneAdapters();

function PhoneApp() {
    return <App adapters={adapters} />;
}

registerRootComponent(PhoneApp);
registerWidgetTaskHandler(createWidgetTaskHandler(adapters));
