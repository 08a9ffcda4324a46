import { configure } from '@testing-library/react-native';

import { FakeTabScreen as MockTabScreen } from './fakeNativeTabs';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// The preset's mock of this native module lacks the Android function.
jest.mock('expo-haptics');
jest.mock('expo-localization', () => ({ useLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

// FlashList measures native views. Its own jestSetup.js refers to an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// expo-router/testing-library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

jest.mock('react-native-screens', () => {
  const screens = jest.requireActual('react-native-screens');
  return { ...screens, Tabs: { ...screens.Tabs, Screen: MockTabScreen } };
});

// Drawings make up most of each tree. As host elements, they render several times faster.
jest.mock('react-native-svg', () => ({
  __esModule: true,
  default: 'Svg',
  Circle: 'Circle',
  ClipPath: 'ClipPath',
  Defs: 'Defs',
  Ellipse: 'Ellipse',
  G: 'G',
  Line: 'Line',
  LinearGradient: 'LinearGradient',
  Path: 'Path',
  RadialGradient: 'RadialGradient',
  Rect: 'Rect',
  Stop: 'Stop',
  Text: 'SvgText',
}));

configure({ asyncUtilTimeout: 5000 });

// The preset's `performance.now` is a mock function, which would record each of React's calls.
// A constant also stops React from resetting its limit of 10,000 captured element stacks.
performance.now = () => 0;
