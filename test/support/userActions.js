// Steps that the tests of screens share.
import { act, fireEvent, screen } from 'expo-router/testing-library';

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Also waits for the validation and saving that the press starts. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
  await advanceTime(0);
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
