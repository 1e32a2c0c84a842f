// Presses a control as a user would, and lets the promises that it starts settle.
import { act, fireEvent, screen } from 'expo-router/testing-library';

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}
