import { format } from 'node:util';

// A real server answers when it likes, so tests wait for what shows instead of using `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
}));

// Nothing is laid out here, and a list with no size draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});

const FROM_REACT_NAVIGATION = /^InteractionManager has been deprecated/;

// Any other warning fails the test that caused it.
const complaints = [];
console.warn = console.error = (...parts) => complaints.push(format(...parts));

afterEach(() => {
  expect(complaints.splice(0).filter((text) => !FROM_REACT_NAVIGATION.test(text))).toEqual([]);
});
