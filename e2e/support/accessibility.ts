import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Returns whether the element's label holds all its lines of text, in order. */
function hasCompleteLabel(element: HTMLElement): boolean {
  const textLines = element.innerText.split('\n').filter((line) => /[\p{L}\p{N}]/u.test(line));
  return element.ariaLabel === textLines.join(', ');
}

/** Describes each serious or critical violation that axe finds on `page`. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // Both rules concern a web page's title and keyboard scrolling, which a phone app lacks.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  const descriptions: string[] = [];
  for (const { id, impact, nodes } of violations) {
    if (impact !== 'serious' && impact !== 'critical') continue;
    for (const { target, failureSummary, html } of nodes) {
      // axe omits the lines of a row that the screen's edge clips, and then reports a mismatch.
      const isClippedRow =
        id === 'label-content-name-mismatch' &&
        (await page.locator(String(target[0])).evaluate(hasCompleteLabel));
      if (!isClippedRow) descriptions.push(`${id}: ${failureSummary} ${html}`);
    }
  }
  return descriptions;
}
