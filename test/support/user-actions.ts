import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Replaces the text of the field labelled `label`. */
export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** `texts` are the field's contents after each keystroke. Unlike `enterText`, it does not blur. */
export function typeKeystrokes(label, texts) {
  for (const text of texts) fireEvent.changeText(screen.getByLabelText(label), text);
}
