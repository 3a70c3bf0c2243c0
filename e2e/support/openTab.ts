import type { Page } from '@playwright/test';

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}
