import {configure} from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, so the list is given a size in which every row is visible.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = {x: 0, y: 0, width: 390, height: 4000};
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({...viewport, height: 62}),
  };
});

// The sheet opens and closes through layout events and UI-thread animations, which Jest lacks.
jest.mock('react-native-actions-sheet', () => require('./actionSheetMock'));

configure({asyncUtilTimeout: 30_000});

// The app updates whenever its database or sync loop does, which no `act` call can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
