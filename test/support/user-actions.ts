import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

export async function pressByRole(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressByRole('button', name);
}

/** Android only. */
export function pressSystemBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Replaces the text of the field labelled `label`. */
export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** `texts` are the field's contents after each keystroke. Unlike `enterText`, it does not blur. */
export function typeKeystrokes(label, texts) {
  for (const text of texts) fireEvent.changeText(screen.getByLabelText(label), text);
}
