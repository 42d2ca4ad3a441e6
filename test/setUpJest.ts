import { configure } from '@testing-library/react-native';
import fc from 'fast-check';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Components/View/View', () => ({
  __esModule: true,
  default: require('./withLayoutEvents').withLayoutEvents(
    require('@react-native/jest-preset/jest/mocks/View').default,
  ),
}));
jest.mock('react-native-video', () => ({
  ...jest.requireActual('react-native-video/lib/types'),
  __esModule: true,
  default: require('./video.fake').FakeVideo,
}));

setUpTests();
configure({ asyncUtilTimeout: 10000 });
fc.configureGlobal({ seed: 20270110 });
