import { screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Replaces the text of the field labelled `label`. */
export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
