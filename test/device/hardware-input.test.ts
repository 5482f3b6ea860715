import { renderHook } from '@testing-library/react-native';
import { useKeyEventListener } from 'expo-key-event';
import { TextInput } from 'react-native';

import { deviceHardwareInput, useHardwareKeyboard } from '@/services/device/hardware-input';

jest.mock('expo-key-event', () => ({ useKeyEventListener: jest.fn() }));
jest.useFakeTimers();

const nativeListener = { startListening: jest.fn(), stopListening: jest.fn() };
const handleKeyPress = jest.fn();
let unsubscribe;

function setFocusedInput(input) {
  TextInput.State = { currentlyFocusedInput: () => input };
  jest.advanceTimersByTime(1000);
}

beforeEach(() => {
  jest.clearAllMocks();
  useKeyEventListener.mockReturnValue(nativeListener);
  renderHook(useHardwareKeyboard);
  unsubscribe = deviceHardwareInput.subscribeToKeys(handleKeyPress);
});

afterEach(() => unsubscribe());

test.each([
  ['an arrow', { key: 'ArrowUp', character: 'UIKeyInputUpArrow' }, 'ArrowUp', false],
  ['Ctrl+Z on Android', { key: 'KeyZ', character: '', ctrlKey: true }, 'z', true],
  ['Command+Z on a French iPad', { key: 'KeyW', character: 'z', metaKey: true }, 'z', true],
])('reports %s', (_name, event, key, commandKey) => {
  const [emitEvent] = useKeyEventListener.mock.lastCall;
  emitEvent(event);
  expect(handleKeyPress).toHaveBeenCalledWith({ key, commandKey, shiftKey: false });
});

test('does not take the focus from a text field', () => {
  setFocusedInput({});
  expect(nativeListener.startListening).not.toHaveBeenCalled();
});

test('listens again after a text field had the focus', () => {
  setFocusedInput(null);
  setFocusedInput({});
  setFocusedInput(null);
  expect(nativeListener.stopListening).toHaveBeenCalledTimes(1);
  expect(nativeListener.startListening).toHaveBeenCalledTimes(2);
});

test('does not listen without a subscriber', () => {
  unsubscribe();
  setFocusedInput(null);
  expect(nativeListener.startListening).not.toHaveBeenCalled();
});
