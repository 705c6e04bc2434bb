import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const SERIOUS_IMPACTS = ['serious', 'critical'];
// These rules concern a web page's title and keyboard scrolling, which a phone does not have.
const BROWSER_ONLY_RULES = ['document-title', 'scrollable-region-focusable'];

/** Returns one line per element with a serious or critical axe finding. */
export async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact && SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
}
