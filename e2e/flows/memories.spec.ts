import { expect, test } from '@playwright/test';

import { loadSampleFamily, runSql } from '../support/journal';
import { openApp } from '../support/openApp';
import { getButton, pressButton } from '../support/pressButton';

test.beforeEach(async ({ page }) => {
  await openApp(page, '/memories');
  await loadSampleFamily(page);
});

test('Then and now plays both versions and ends', async ({ page }) => {
  await page.evaluate(() => {
    const { player } = devControls.application.services;
    const { load } = player;
    player.load = (uri) => {
      sessionStorage.setItem(`loaded ${uri}`, '');
      return load(uri);
    };
  });

  await pressButton(page, 'Then and now, banana');
  await expect(getButton(page, 'Pause nana')).toBeVisible();
  await expect(getButton(page, 'Then and now, banana')).toBeVisible();

  const storageKeys = await page.evaluate(() => Object.keys(sessionStorage));
  expect(storageKeys.filter((key) => key.startsWith('loaded '))).toHaveLength(2);
});

test('scrolling loads memories beyond the first page', async ({ page }) => {
  await runSql(
    page,
    `with recursive copies(number) as (select 1 union all select number + 1 from copies limit 70)
     insert into versions
       (id, profile_id, word_id, child_form, heard_on, created_at, updated_at, author_name, child_form_key)
     select 'copy-' || number, profile_id, word_id, 'nana ' || number, heard_on, 0, 0, '', ''
     from versions, copies where child_form = 'nana'`,
  );
  await getButton(page, 'nana 1, banana').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(getButton(page, 'mama, mummy')).toBeVisible({ timeout: 500 });
  }).toPass();
});
