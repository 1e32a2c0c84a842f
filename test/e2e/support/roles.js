// Switches the role through the PIN pad.
import { getButton, openTab } from './actions.js';

/** Starts on any tab. */
export async function openPinPad(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Role/ }).click();
}

export async function enterPin(page, pin) {
  for (const digit of pin) await getButton(page, digit).click();
}

/** Starts on any tab and ends on Settings. */
export async function switchToFloor(page, pin) {
  await openPinPad(page);
  await enterPin(page, pin);
  await enterPin(page, pin);
  await page.getByRole('button', { name: /^Role Floor/ }).waitFor();
}
