import { act, fireEvent, screen } from 'expo-router/testing-library';

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  // fireEvent returns the handler's promise, which stays pending while a confirmation dialog is open.
  await act(async () => void fireEvent.press(button));
}
