import { AxeBuilder } from '@axe-core/playwright';

import { expect } from './support/fixtures';
import { defineTourTests } from './tours/defineTourTests';

const SERIOUS_IMPACTS = ['serious', 'critical'];
// These rules concern a browser's keyboard focus, which has no counterpart in the phone app.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

defineTourTests('has no serious accessibility violation', async ({ page }, stateName) => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().disableRules(BROWSER_ONLY_RULES).analyze();
  const seriousViolations = violations
    .filter((violation) => SERIOUS_IMPACTS.includes(violation.impact))
    .flatMap((violation) => violation.nodes.map((node) => `${violation.id}: ${node.html}`));
  expect.soft(seriousViolations, stateName).toEqual([]);
});
