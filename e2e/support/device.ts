import path from 'node:path';
import { readPdf, type PdfContent } from '@chalkline/reports/dev';
import { expect, test, type Locator, type Page } from '@playwright/test';
import type { Language, Locale } from '../../apps/mobile/src/locales';
import { findSeriousViolations } from './accessibility';
import { matchPrefix } from './patterns';

const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const TRANSITION_DURATION_MS = 300;

export interface DeviceOptions {
  theme: 'dark' | 'light';
  language: Language;
}

/** One installation of the app: a browser context with its own storage and connection. */
export class Device {
  constructor(
    readonly page: Page,
    /** Translates into this device's language. */
    readonly t: Locale['t'],
  ) {}

  /** A string matches the whole accessible name. */
  getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Ignores the screens below the current one. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async tap(name: string | RegExp, role?: Parameters<Page['getByRole']>[0]): Promise<void> {
    await this.getControl(name, role).click();
    // Navigation renders in later tasks. Until they have run, a locator matches the previous screen.
    await this.page.evaluate("scheduler.postTask(() => {}, { priority: 'background' })");
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getControl(label, 'textbox').fill(text);
  }

  /** "." stands for the decimal separator of the device's language. */
  async typeOnKeypad(text: string): Promise<void> {
    for (const key of text) await this.tap(key === '.' ? /^[.,]$/ : key);
  }

  /** Waits for the class to appear on Classes, then opens it. */
  async openClass(className = '5e B'): Promise<void> {
    await this.page
      .getByRole('button', { name: matchPrefix(className) })
      .first()
      .click();
  }

  async openTab(label: string): Promise<void> {
    await this.page.getByRole('tab', { name: label }).click();
  }

  /** Goes back until the tabs show. */
  async returnToClasses(): Promise<void> {
    await expect(async () => {
      const backButton = this.getControl(this.t('common.back'));
      if (await backButton.isVisible()) await backButton.click();
      await expect(this.page.getByRole('tablist')).toBeVisible({ timeout: 300 });
    }).toPass({ timeout: 30_000 });
  }

  /** On Classes, waits until the outbox is empty and the first pull is complete. */
  async waitUntilSynced(): Promise<void> {
    const label = this.t('sync.badgeLabel', { status: this.t('sync.badge.synced') });
    await expect(this.getControl(label)).toBeVisible();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Runs `startPrinting` and returns the document that it sends to the printer, as a real PDF. */
  async readPrintedPdf(
    startPrinting: () => Promise<void>,
    outputName?: string,
  ): Promise<PdfContent> {
    const [popup] = await Promise.all([this.page.waitForEvent('popup'), startPrinting()]);
    await popup.waitForLoadState();
    const outputPath =
      outputName && path.join(SCREENSHOT_DIRECTORY, 'reports', `${outputName}.pdf`);
    const bytes = await popup.pdf({ path: outputPath, preferCSSPageSize: true });
    await popup.close();
    return readPdf(bytes);
  }

  /** Saves screenshots/<variant>/<name>.png, and fails on a serious accessibility violation. */
  async captureScreenshot(name: string): Promise<void> {
    await this.page.waitForTimeout(TRANSITION_DURATION_MS);
    const variant = test.info().project.name.replace('screenshots-', '');
    await this.page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, variant, `${name}.png`) });
    const seriousViolations = await findSeriousViolations(this.page);
    expect.soft(seriousViolations, `axe violations in ${name}`).toEqual([]);
  }
}
