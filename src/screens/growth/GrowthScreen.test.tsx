import { fireEvent, screen } from '@testing-library/react-native';

import {
  addTestProfile,
  addTestRecording,
  addTestVersion,
  addTestWord,
} from '../../../test/support/journal';
import { renderApp } from '../../../test/support/renderApp';
import { adjustSlider, pressButton } from '../../../test/support/screenTests';
import { seedServices } from '../../../test/support/seededDevices';

async function openGrowth(wordCount: number, birthDate: string | null = '2024-09-01') {
  const { services, seeded: profileId } = await seedServices(async (journal) => {
    const profileId = await addTestProfile(journal, { birthDate });
    const audio = await addTestRecording(journal);
    const inputs = [
      { childForm: 'mama', correctWord: 'mummy', heardOn: '2025-08-10', audio },
      { childForm: 'getty', correctWord: 'spaghetti', heardOn: '2025-09-10' },
      { childForm: 'wawa', correctWord: 'water', heardOn: '2025-09-20' },
    ];
    for (const input of inputs.slice(0, wordCount)) {
      const wordId = await addTestWord(journal, profileId, input);
      if (input.childForm === 'getty') await addTestVersion(journal, wordId);
    }
    return profileId;
  });
  renderApp({ services, initialUrl: `/profiles/${profileId}` });
  await pressButton('More');
  await pressButton('Growth');
}

const findChart = (name = 'Words by age') => screen.findByRole('adjustable', { name });

test('the chart starts at the latest month of age', async () => {
  await openGrowth(3);
  expect(await findChart()).toHaveAccessibilityValue({ text: /^3\swords · 1\syear · 2\snew$/ });
});

test('a screen reader steps through the months and stops at the first', async () => {
  await openGrowth(3);

  await adjustSlider('Words by age', 'decrement');
  await adjustSlider('Words by age', 'decrement');
  expect(await findChart()).toHaveAccessibilityValue({ text: /^1\sword · 11\smonths · 1\snew$/ });
});

test('a touch selects the nearest month', async () => {
  await openGrowth(3);
  fireEvent(await findChart(), 'layout', { nativeEvent: { layout: { width: 340 } } });
  fireEvent(await findChart(), 'responderGrant', { nativeEvent: { locationX: 180 } });
  expect(screen.getByText('11 months · 1 new')).toBeVisible();
});

test('without a birth date the chart goes by date', async () => {
  await openGrowth(3, null);
  expect(await findChart('Words over time')).toHaveAccessibilityValue({ text: /Sept? 2025/ });
});

test('the first word shows its age and can be played', async () => {
  await openGrowth(3);
  expect(await screen.findByRole('button', { name: /^First word: mama.*11 mo$/ })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Play mama' })).toBeVisible();
});

test('a changed word lists its forms and opens its details', async () => {
  await openGrowth(3);
  await pressButton('spaghetti, 2 versions: getty, then sketti');
  expect(await screen.findByRole('button', { name: 'New version' })).toBeVisible();
});

test('one word gives no chart yet', async () => {
  await openGrowth(1);
  expect(await screen.findByText('The chart begins with the next word')).toBeVisible();
  expect(screen.queryByRole('adjustable')).toBeNull();
});

test('without words the screen leads back to the word list', async () => {
  await openGrowth(0);
  await pressButton('Back to the words');
  expect(await screen.findByText('Catch the first word')).toBeVisible();
});
