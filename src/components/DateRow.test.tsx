import { screen } from '@testing-library/react-native';

import { updateProfile } from '@/storage/profiles';

import { addTestWord } from '../../test/support/journal';
import { renderApp } from '../../test/support/renderApp';
import { pressButton } from '../../test/support/screenTests';
import { createDeviceWithChild } from '../../test/support/seededDevices';

test.each([
  ['inside the bounds', '2026-01-01', '2027-01-11T12:00', ['2026-01-01', '2027-01-11']],
  ['before a changed birth date', '2026-12-25', '2027-01-11T12:00', ['2026-12-01', '2027-01-11']],
  ['after today', '2026-12-25', '2026-11-30T12:00', ['2026-12-01', '2026-12-01']],
])(
  "the picker's range includes a stored date %s",
  async (_name, birthDate, time, expectedRange) => {
    const { services, journal, profileId } = await createDeviceWithChild();
    const wordId = await addTestWord(journal, profileId, { heardOn: '2026-12-01' });
    await updateProfile(journal, profileId, { birthDate });
    services.clock.setTime(time);
    renderApp({ services, initialUrl: `/words/${wordId}/edit` });
    await pressButton(/^Heard on/);

    const { minimumDate, maximumDate } = screen.UNSAFE_getByType(
      services.dateTimePickers.DatePicker,
    ).props;
    expect([minimumDate, maximumDate]).toEqual(expectedRange);
  },
);
