import type { Page } from '@playwright/test';

export function loadSampleFamily(page: Page) {
  return page.evaluate(() => devControls.loadSampleFamily());
}

/** Sets up a state that has no short path through the screens. */
export function runSql(page: Page, statement: string) {
  return page.evaluate(async (sql) => {
    await devControls.application.journal.database.write((session) => session.run(sql));
  }, statement);
}

/** Makes every write fail as on a full disk, until the page is reloaded. */
export function failDatabaseWrites(page: Page) {
  return page.evaluate(() => {
    devControls.application.journal.database.write = () =>
      Promise.reject(new Error('database or disk is full'));
  });
}

/** Makes every later read of the journal fail or never finish. */
export function breakJournalReads(page: Page, behavior: 'reject' | 'neverSettle') {
  return page.evaluate((readBehavior) => {
    devControls.application.journal.database.read = () =>
      new Promise((_, reject) => readBehavior === 'reject' && reject(new Error('Read failure')));
  }, behavior);
}
