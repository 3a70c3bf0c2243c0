import type { Page } from '@playwright/test';

// The status bar and home indicator of a current iPhone.
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Opens the preview without its control panel, and waits until the journal is open. */
export async function openApp(page: Page, path = '/') {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.addInitScript(() => localStorage.setItem('dev.isPanelHidden', 'true'));
  await page.goto(path);
  await page.waitForFunction(() => Boolean(globalThis.devControls));
}
