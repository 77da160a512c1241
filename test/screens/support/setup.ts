import timers from 'node:timers';

import { jest } from '@jest/globals';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
// The real hook updates hidden screens from a timer, outside `act`.
jest.mock('@/store/useScreenSubscription', () => ({ useScreenSubscription: (state) => state.subscribe }));

configure({ asyncUtilTimeout: 30_000 });
notifyManager.setNotifyFunction((notifyObservers) => act(notifyObservers));

// react-query schedules cache eviction minutes ahead, and a referenced timer would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs).unref(),
  clearTimeout: timers.clearTimeout,
  setInterval: (callback, delayMs) => timers.setInterval(callback, delayMs).unref(),
  clearInterval: timers.clearInterval,
});
