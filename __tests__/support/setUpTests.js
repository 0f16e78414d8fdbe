import { setFontScale } from './setFontScale';

// expo-router's testing library installs an incomplete Reanimated mock; this keeps the real module.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's preset reports a fontScale of 2, which selects the large type layouts.
beforeEach(() => setFontScale(1));
