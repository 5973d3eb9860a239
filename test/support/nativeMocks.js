import 'react-native-gesture-handler/jestSetup';
import { setFontScale } from './fontScale';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// The preset's font scale is 2, which selects the layouts for large text.
beforeEach(() => setFontScale(1));
