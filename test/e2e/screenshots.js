import { defineTourTests } from './tours/defineTourTests';

// The default size is last, because the tour continues in it.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
// Lists measure their rows over several frames after a resize, and no event marks the end.
const LAYOUT_DELAY_MS = 350;

defineTourTests('is captured', async ({ page }, stateName) => {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${viewport.width}x${viewport.height}/${stateName}.png` });
  }
});
