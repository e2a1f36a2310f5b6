import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Returns one line for each WCAG A or AA fault on the screen, such as contrast or a missing label. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // React Navigation keeps inactive screens in the document. A phone detaches them.
    .exclude('[aria-hidden="true"]')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ failureSummary, html }) => `${id}: ${failureSummary} ${html}`),
  );
}
