import { registerRootComponent } from 'expo';

import App from './App';
import { createPhoneAdapters } from './adapters';

const adapters = createPhoneAdapters();

function PhoneApp() {
    return <App adapters={adapters} />;
}

registerRootComponent(PhoneApp);
