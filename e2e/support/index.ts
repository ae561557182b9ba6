import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import { SERVER_URL_STORAGE_KEY } from '../../apps/mobile/dev/browser/storageKeys';
import { createLocale } from '../../apps/mobile/src/locales';
import {
  DEVICE_STATE_KEY,
  serializeDeviceState,
} from '../../apps/mobile/src/state/deviceStateFormat';
import { api, type Account } from './account';
import { SERVER_URL } from './addresses';
import { Device, type DeviceOptions } from './device';

export { buildClassFixture, buildSwimSteps } from '../../apps/mobile/dev/testing/fixtures';
export { api, createAccount, createClassAccount, readResetCode } from './account';
export { matchPrefix } from './patterns';
export type { Device };
export { expect };

/** Launches a new installation, signed in to `account` when given, with a controllable `page.clock`. */
type OpenDevice = (account?: Account) => Promise<Device>;

export const test = baseTest.extend<DeviceOptions & { openDevice: OpenDevice }>({
  theme: ['dark', { option: true }],
  language: ['en', { option: true }],
  openDevice: async ({ browser, baseURL, viewport, theme, language }, provideFixture) => {
    const languageTag = language === 'fr' ? 'fr-FR' : 'en-GB';
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provideFixture(async (account) => {
      const credentials = account
        ? await api.signIn({ email: account.email, password: account.password })
        : null;
      const deviceState = serializeDeviceState({
        auth: { credentials, expiredEmail: null },
        preferences: { theme, language: 'system' },
      });
      const localStorage = [
        { name: SERVER_URL_STORAGE_KEY, value: SERVER_URL },
        { name: DEVICE_STATE_KEY, value: deviceState },
      ];
      const context = await browser.newContext({
        baseURL,
        viewport,
        locale: languageTag,
        storageState: { cookies: [], origins: [{ origin: baseURL ?? '', localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.clock.install();
      await page.goto('/');
      return new Device(page, createLocale(language, languageTag).t);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
