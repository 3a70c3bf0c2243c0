import type { Page } from '@playwright/test';

/** Runs one SQL statement on the open journal, to arrange a state that the sample lacks. */
export function runSql(page: Page, statement: string) {
  return page.evaluate(
    (text) => devControls.application.journal.database.write((session) => session.run(text)),
    statement,
  );
}

/** Makes every later read of the journal fail or never finish. */
export function breakJournalReads(page: Page, behavior: 'reject' | 'neverSettle') {
  return page.evaluate((readBehavior) => {
    devControls.application.journal.database.read = () =>
      new Promise((_, reject) => readBehavior === 'reject' && reject(new Error('Read failure')));
  }, behavior);
}
