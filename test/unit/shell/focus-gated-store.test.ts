import { createStore } from 'zustand/vanilla';

import { createFocusGatedStore } from '@/store/focus-gated-store';

function subscribeThroughScreen(isFocused) {
  const store = createStore(() => ({ count: 0 }));
  const screen = { isFocused: jest.fn(() => isFocused), addListener: jest.fn() };
  const listener = jest.fn();
  createFocusGatedStore(store, screen).subscribe(listener);
  const focusScreen = () => {
    const [, focusListener] = screen.addListener.mock.calls[0];
    screen.isFocused.mockReturnValue(true);
    focusListener();
  };
  return { store, listener, focusScreen };
}

test('a focused screen is notified of each change', () => {
  const { store, listener } = subscribeThroughScreen(true);
  store.setState({ count: 1 });
  expect(listener.mock.calls).toEqual([[{ count: 1 }, { count: 0 }]]);
});

test('an unfocused screen is notified once, when it regains focus', () => {
  const { store, listener, focusScreen } = subscribeThroughScreen(false);
  store.setState({ count: 1 });
  store.setState({ count: 2 });
  focusScreen();
  expect(listener.mock.calls).toEqual([[{ count: 2 }, { count: 0 }]]);
});
