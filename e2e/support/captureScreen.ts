import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const PHONE_VIEWPORT = { width: 390, height: 844 };
const EXTRA_VIEWPORTS = {
  narrow: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};
const LARGE_TEXT_SCALE = 1.6;

/** Saves the page once two consecutive screenshots match, or after a few tries if it keeps moving. */
async function saveScreenshot(page: Page, variant: string, name: string) {
  const options = { path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png`, caret: 'hide' } as const;
  let previousImage = await page.screenshot(options);
  for (let attempt = 0; attempt < 4; attempt += 1) {
    const image = await page.screenshot(options);
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** The browser has no system text size, so this multiplies each text element's size. */
function scaleText(page: Page, scale: number) {
  return page.evaluate((factor) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir], input, textarea, span')];
    const metrics = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of metrics) {
      element.style.fontSize = `${fontSize * factor}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * factor}px`;
    }
  }, scale);
}

async function captureExtraVariants(page: Page, name: string) {
  for (const [variant, viewport] of Object.entries(EXTRA_VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await saveScreenshot(page, variant, name);
  }
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.screenshot();
  await scaleText(page, LARGE_TEXT_SCALE);
  await saveScreenshot(page, 'large-text', name);
  await scaleText(page, 1 / LARGE_TEXT_SCALE);
}

/**
 * Saves the current state in dark and light, and fails on a serious accessibility finding.
 * `SCREENSHOT_VARIANTS=all` adds a narrow phone, a tablet and large text.
 */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, colorScheme, name);
    expect.soft(await listSeriousViolations(page), `${name} in ${colorScheme}`).toEqual([]);
  }
  if (process.env.SCREENSHOT_VARIANTS === 'all') await captureExtraVariants(page, name);
}

export async function captureWhenShown(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
  await captureScreen(page, name);
}

/** Like `captureWhenShown`, but `text` may be a substring and may occur more than once. */
export async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}
