import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

const LEAD_IN_MS = 3_000;

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function typeOnKeypad(text: string): Promise<void> {
  for (const key of text) await pressButton(key);
}

export async function pressRadio(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the DateField labelled `label` and picks `date`, given as YYYY-MM-DD. */
export async function pickDate(label: string, date: string): Promise<void> {
  await pressButton(new RegExp(`^${label}, `));
  await fillField('YYYY-MM-DD', date);
  await pressButton('Done');
}

export async function pressCheckbox(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

/** Presses Start and waits for the end of the lead-in. */
export async function startClock(): Promise<void> {
  await pressButton('Start');
  await advanceTime(LEAD_IN_MS);
}
