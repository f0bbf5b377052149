require('react-native-reanimated').setUpTests();
require('@shopify/flash-list/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const { act, configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 10_000 });

// TanStack Query notifies components from a timer, outside the test's own `act` calls.
require('@tanstack/react-query').notifyManager.setNotifyFunction(act);
