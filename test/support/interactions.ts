import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

export async function typeText(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
