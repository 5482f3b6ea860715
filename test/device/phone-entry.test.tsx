import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '@/index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-key-event', () => ({ useKeyEventListener: () => ({}) }));
jest.mock('expo-media-library', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('the phone entry point starts on Home with the device adapters', async () => {
  const [PhoneApp] = registerRootComponent.mock.lastCall;
  await renderAsync(<PhoneApp />);
  expect(await screen.findByText(/No maps yet/)).toBeOnTheScreen();
});
