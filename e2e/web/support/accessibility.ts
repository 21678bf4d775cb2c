import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Describes each serious or critical violation that axe finds on the page as it stands. */
export async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}
