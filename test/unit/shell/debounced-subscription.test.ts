import { createStore } from 'zustand/vanilla';

import { subscribeWithDebounce } from '@/store/debounced-subscription';

const DELAY_MS = 100;

function subscribeToNewStore() {
  const store = createStore(() => ({}));
  const cleanUp = jest.fn();
  const listener = jest.fn(() => cleanUp);
  const unsubscribe = subscribeWithDebounce(store, DELAY_MS, listener);
  return { changeState: () => store.setState({}), listener, cleanUp, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a burst of changes calls the listener once', () => {
  const { changeState, listener } = subscribeToNewStore();
  for (let index = 0; index < 5; index++) {
    jest.advanceTimersByTime(DELAY_MS - 1);
    changeState();
  }
  jest.runAllTimers();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the next change runs the cleanup function once', () => {
  const { changeState, cleanUp } = subscribeToNewStore();
  jest.runAllTimers();
  changeState();
  changeState();
  expect(cleanUp).toHaveBeenCalledTimes(1);
});

test('unsubscribing cancels a pending call', () => {
  const { listener, unsubscribe } = subscribeToNewStore();
  unsubscribe();
  jest.runAllTimers();
  expect(listener).not.toHaveBeenCalled();
});
