import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import type { Device } from './device';

export interface Login {
  email: string;
  password: string;
}

const PASTED_NAMES = ['Adam Baker', 'Alice Roy', 'KHAN Amir', 'Camille Durand'];

async function fillLogin(device: Device, { email, password }: Login): Promise<void> {
  await device.fillField('E-mail', email);
  await device.fillField('Password', password);
}

/** Creates an account through the screens, and waits on Classes for the first sync. */
export async function signUp(device: Device): Promise<Login> {
  const login = { email: `teacher-${randomUUID()}@school.example`, password: 'test-password' };
  await device.tap('Create an account');
  await device.fillField('Your name', 'PE teacher');
  await fillLogin(device, login);
  await device.tap('Create account');
  await device.waitUntilSynced();
  return login;
}

export async function signIn(device: Device, login: Login): Promise<void> {
  await fillLogin(device, login);
  await device.tap('Sign in');
  await device.waitUntilSynced();
}

/** From an empty Classes to the Class Home of 5e B: Adam B., Alice R., Amir K. and Camille D. */
export async function createClassFromPastedList(device: Device): Promise<void> {
  await device.tap('Create a class');
  await device.fillField('Class name', '5e B');
  await device.tap('Create and add students');
  await device.fillField('Paste your list', PASTED_NAMES.join('\n'));
  await device.tap('Add 4 students');
}

/** Types `values` into the open list, from its active row down. */
export async function enterValues(device: Device, values: readonly string[]): Promise<void> {
  for (const [index, value] of values.entries()) {
    await device.typeOnKeypad(value);
    await device.tap(index < values.length - 1 ? /^Next: / : 'Save and hide the keypad');
  }
}

/** Ends the open session, gives every present student a level and leaves the summary. */
export async function completeSummary(device: Device, activity: string): Promise<void> {
  await device.tap('End session');
  await device.tap(activity, 'radio');
  await device.tap('End session');
  await device.tap('Set everyone to engaged');
  await expect(device.getControl('Everyone has a level')).toBeVisible();
  await device.tap('Done');
}

/** The badge reads "Synced" only when no item is pending, failed or in conflict. */
export async function reconnectAndSync(device: Device): Promise<void> {
  await device.returnToClasses();
  await expect(device.getControl('Sync: Pending')).toBeVisible();
  await device.setOffline(false);
  await device.waitUntilSynced();
}
