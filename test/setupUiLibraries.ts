// Each library's documented Jest setup.
import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

configure({ asyncUtilTimeout: 20_000 });
