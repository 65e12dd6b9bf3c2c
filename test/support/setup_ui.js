import { View } from 'react-native';

import { sizes } from '../../theme/tokens';

const SCREEN = { width: 390, height: 844 };

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

// Metro bundles these sources. Jest would load the CommonJS builds, which have no worklets.
jest.mock('react-native-draggable-flatlist', () => require('react-native-draggable-flatlist/src'));
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
    require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// The stack navigator and the draggable list import a deprecated React Native API.
const printWarning = console.warn;
console.warn = (message, ...args) => {
    if (!String(message).startsWith('InteractionManager has been deprecated')) {
        printWarning(message, ...args);
    }
};

// Jest does no layout. With these sizes FlashList, whose cells have an `index`, renders only the
// rows that a phone would.
View.prototype.measureLayout = function measureLayout(relativeTo, onSuccess) {
    onSuccess(0, 0, SCREEN.width, 'index' in this.props ? sizes.row : SCREEN.height);
};
