import { expect, jest, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { NavigationContext } from 'expo-router/react-navigation';
import { createStore } from 'zustand/vanilla';

const { useScreenSubscription } = jest.requireActual('@/store/useScreenSubscription');

jest.useFakeTimers();

/** Subscribes a listener inside a screen, and then changes the state twice. */
function subscribeAndWrite({ isFocused }) {
  jest.runAllTimers();
  const state = createStore(() => ({ cursor: 0 }));
  const navigation = { isFocused: () => isFocused, addListener: jest.fn(() => jest.fn()) };
  const { result } = renderHook(() => useScreenSubscription(state), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
  const listener = jest.fn();
  const unsubscribe = result.current(listener);
  state.setState({ cursor: 1 });
  state.setState({ cursor: 2 });
  return { listener, navigation, unsubscribe };
}

test('a focused screen is notified of each change at once', () => {
  expect(subscribeAndWrite({ isFocused: true }).listener).toHaveBeenCalledTimes(2);
});

test('a hidden screen is not notified at once', () => {
  expect(subscribeAndWrite({ isFocused: false }).listener).not.toHaveBeenCalled();
});

test('a hidden screen is notified once after the delay', () => {
  const { listener } = subscribeAndWrite({ isFocused: false });
  jest.runAllTimers();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a hidden screen is notified on focus', () => {
  const { listener, navigation } = subscribeAndWrite({ isFocused: false });
  expect(navigation.addListener).toHaveBeenCalledWith('focus', listener);
});

test('unsubscribing cancels a deferred notification', () => {
  const { listener, unsubscribe } = subscribeAndWrite({ isFocused: false });
  unsubscribe();
  jest.runAllTimers();
  expect(listener).not.toHaveBeenCalled();
});
