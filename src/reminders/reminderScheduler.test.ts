/** @jest-environment ./test/support/timeZoneEnvironment.js */
import dayjs from 'dayjs';

import { addDays } from '@/domain/calendarDate';
import { deleteWord } from '@/storage/deletion';

import rules from '../../test/fixtures/rules.json';
import { createTestBackgroundServices } from '../../test/support/backgroundServices';
import { addTestProfile, addTestWord, openTestJournal } from '../../test/support/journal';
import { createReminderScheduler, SCHEDULE_KEY } from './reminderScheduler';

beforeEach(() => {
  globalThis.setTimeZone('Europe/London');
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

/** The clock starts at noon on 2027-01-11. */
async function setUpScheduler(...dates: string[]) {
  const services = createTestBackgroundServices();
  const journal = await openTestJournal(services);
  const profileId = await addTestProfile(journal);
  const addWord = (heardOn: string) => addTestWord(journal, profileId, { heardOn });
  for (const heardOn of dates) await addWord(heardOn);
  const scheduler = createReminderScheduler(services, journal);

  const listTimes = async (list: 'scheduled' | 'delivered') =>
    (await services.notifications.getState())[list].map(({ deliverAt }) =>
      dayjs(deliverAt).format('YYYY-MM-DD HH:mm'),
    );
  const changeTime = async (reminderTime: string) => {
    await journal.preferences.update({ reminderTime });
    await scheduler.reschedule();
  };
  return { ...services, journal, scheduler, addWord, listTimes, changeTime };
}

test('nothing is scheduled and no permission is requested until reminders are on', async () => {
  const { scheduler, notifications } = await setUpScheduler('2026-01-11');

  await scheduler.reschedule();

  expect(await notifications.getState()).toMatchObject({
    permission: 'undetermined',
    scheduled: [],
  });
});

test('a reminder is scheduled for 19:00 and names the child and the word', async () => {
  const { scheduler, notifications } = await setUpScheduler('2026-01-11');

  await scheduler.setEnabled(true);

  expect((await notifications.getState()).scheduled[0]).toMatchObject({
    title: 'One year ago today',
    body: 'Mila said “pasketti” for “spaghetti”.',
    deliverAt: Date.parse('2027-01-11T19:00Z'),
  });
});

test.each(rules.memories)(
  'heardOn $heardOn on $today notifies: $isReminderDay',
  async ({ heardOn, today, isReminderDay }) => {
    const { scheduler, clock, listTimes } = await setUpScheduler(heardOn);
    clock.setTime(`${today}T08:00`);
    await scheduler.setEnabled(true);

    clock.setTime(`${today}T23:59`);

    expect(await listTimes('delivered')).toEqual(isReminderDay ? [`${today} 19:00`] : []);
  },
);

test('several memories on one date share one reminder', async () => {
  const { scheduler, clock, listTimes } = await setUpScheduler(
    '2026-01-11',
    '2026-01-11',
    '2025-01-11',
  );
  await scheduler.setEnabled(true);

  clock.setTime('2027-01-20T12:00');

  expect(await listTimes('delivered')).toEqual(['2027-01-11 19:00']);
});

test('a full journal schedules the next 60 dates, within the iOS limit', async () => {
  const dates = Array.from({ length: 100 }, (_, index) => addDays('2026-01-11', index));
  const { scheduler, listTimes } = await setUpScheduler(...dates);

  await scheduler.setEnabled(true);

  const times = await listTimes('scheduled');
  expect([times.length, times[0], times.at(-1)]).toEqual([
    60,
    '2027-01-11 19:00',
    '2027-03-11 19:00',
  ]);
});

test('reminders stay at 19:00 across both daylight-saving changes', async () => {
  const { scheduler, notifications } = await setUpScheduler(
    '2025-03-27',
    '2025-03-28',
    '2025-10-30',
    '2025-10-31',
  );

  await scheduler.setEnabled(true);

  const { scheduled } = await notifications.getState();
  expect(scheduled.map(({ deliverAt }) => new Date(deliverAt).toISOString())).toEqual([
    '2027-03-27T19:00:00.000Z',
    '2027-03-28T18:00:00.000Z',
    '2027-10-30T18:00:00.000Z',
    '2027-10-31T19:00:00.000Z',
  ]);
});

test('a time that daylight saving skips is delivered an hour later', async () => {
  const { scheduler, changeTime, listTimes } = await setUpScheduler('2025-03-28');
  await scheduler.setEnabled(true);

  await changeTime('01:30');

  expect(await listTimes('scheduled')).toEqual(['2027-03-28 02:30']);
});

describe('at most one reminder a day', () => {
  async function setUpAfterDelivery() {
    const context = await setUpScheduler('2026-01-11', '2026-01-12');
    await context.scheduler.setEnabled(true);
    context.clock.setTime('2027-01-11T19:30');
    return context;
  }

  test('after the time moves later', async () => {
    const { changeTime, clock, journal, listTimes } = await setUpAfterDelivery();

    await changeTime('21:00');
    clock.setTime('2027-01-13T00:00');

    expect(await listTimes('delivered')).toEqual(['2027-01-11 19:00', '2027-01-12 21:00']);
    expect(journal.preferences.getState().lastMemoryNotifiedOn).toBe('2027-01-11');
  });

  test('after reminders are turned off and on again', async () => {
    const { scheduler, changeTime, listTimes } = await setUpAfterDelivery();

    await scheduler.setEnabled(false);
    await changeTime('21:00');
    await scheduler.setEnabled(true);

    expect((await listTimes('scheduled'))[0]).toBe('2027-01-12 21:00');
  });

  test('after travel to the west, where 19:00 comes again', async () => {
    const { scheduler, listTimes } = await setUpAfterDelivery();

    globalThis.setTimeZone('America/Los_Angeles');
    await scheduler.reschedule();

    expect((await listTimes('scheduled'))[0]).toBe('2027-01-12 19:00');
  });

  test('after travel to the east, where the reminder arrived on the next date', async () => {
    const { scheduler, clock, listTimes } = await setUpAfterDelivery();

    globalThis.setTimeZone('Asia/Tokyo');
    await scheduler.reschedule();
    clock.setTime('2027-01-13T00:00');

    expect(await listTimes('delivered')).toEqual(['2027-01-12 04:00']);
  });

  test('after the clock is set back', async () => {
    const { scheduler, clock, listTimes } = await setUpAfterDelivery();
    await scheduler.reschedule();

    clock.setTime('2027-01-11T18:00');
    await scheduler.reschedule();

    expect((await listTimes('scheduled'))[0]).toBe('2027-01-12 19:00');
  });
});

test('a clock that was months ahead does not suppress reminders once corrected', async () => {
  const { scheduler, clock, listTimes } = await setUpScheduler('2026-01-12', '2026-06-01');
  await scheduler.setEnabled(true);
  clock.setTime('2027-07-01T12:00');
  await scheduler.reschedule();

  clock.setTime('2027-01-11T12:00');
  await scheduler.reschedule();

  expect((await listTimes('scheduled'))[0]).toBe('2027-01-12 19:00');
});

test('a due reminder that the system has not delivered yet is not cancelled', async () => {
  const { scheduler, notifications, clock, addWord } = await setUpScheduler('2026-01-11');
  await scheduler.setEnabled(true);
  jest.spyOn(notifications, 'listScheduledIds').mockResolvedValue(['memory-2027-01-11']);
  const cancelSpy = jest.spyOn(notifications, 'cancel');

  clock.setTime('2027-01-11T19:02');
  await addWord('2026-02-01');
  await scheduler.reschedule();

  expect(cancelSpy).not.toHaveBeenCalled();
});

test('turning reminders off cancels them', async () => {
  const { scheduler, listTimes } = await setUpScheduler('2026-01-11');
  await scheduler.setEnabled(true);

  await scheduler.setEnabled(false);

  expect(await listTimes('scheduled')).toEqual([]);
});

test('an unchanged plan makes no call to the system', async () => {
  const { scheduler, notifications, addWord } = await setUpScheduler('2026-01-11');
  await scheduler.setEnabled(true);
  const spies = [
    jest.spyOn(notifications, 'schedule'),
    jest.spyOn(notifications, 'listScheduledIds'),
  ];

  await addWord('2025-01-11');
  await addWord('2025-01-11');
  await scheduler.reschedule();

  spies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
});

test('a launch schedules again what the system has dropped, despite a corrupt schedule', async () => {
  const context = await setUpScheduler('2026-06-01');
  await context.scheduler.setEnabled(true);
  await context.notifications.configure({ scheduled: [] });
  await context.keyValueStore.setItem(SCHEDULE_KEY, '[{');

  await createReminderScheduler(context, context.journal).reschedule();

  expect(await context.listTimes('scheduled')).toEqual(['2027-06-01 19:00']);
});

test('a failed attempt is completed by the next one', async () => {
  const { scheduler, notifications, listTimes } = await setUpScheduler('2026-06-01');
  jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Native failure'));
  await expect(scheduler.setEnabled(true)).rejects.toThrow('Native failure');

  await scheduler.reschedule();

  expect(await listTimes('scheduled')).toEqual(['2027-06-01 19:00']);
});

describe('once started', () => {
  async function startScheduler(...dates: string[]) {
    const context = await setUpScheduler(...dates);
    context.scheduler.start();
    await context.scheduler.setEnabled(true);
    return context;
  }

  test('a new word is scheduled and a deleted word is cancelled', async () => {
    const { journal, addWord, listTimes } = await startScheduler();

    const wordId = await addWord('2026-06-01');
    await jest.runAllTimersAsync();
    expect(await listTimes('scheduled')).toEqual(['2027-06-01 19:00']);

    await deleteWord(journal, wordId);
    await jest.runAllTimersAsync();
    expect(await listTimes('scheduled')).toEqual([]);
  });

  test('a burst of writes reschedules once', async () => {
    const { notifications, addWord } = await startScheduler();
    const listSpy = jest.spyOn(notifications, 'listScheduledIds');

    for (const heardOn of ['2026-06-01', '2026-06-02', '2026-06-03']) await addWord(heardOn);
    await jest.runAllTimersAsync();

    expect(listSpy).toHaveBeenCalledTimes(1);
  });

  test('backgrounding applies a waiting change at once', async () => {
    const { appLifecycle, addWord, listTimes } = await startScheduler();
    await addWord('2026-06-01');

    appLifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(await listTimes('scheduled')).toEqual(['2027-06-01 19:00']);
  });

  test('foregrounding follows a new time zone', async () => {
    const { appLifecycle, listTimes } = await startScheduler('2026-06-01');

    globalThis.setTimeZone('Asia/Tokyo');
    appLifecycle.setState('active');
    await jest.runAllTimersAsync();

    expect(await listTimes('scheduled')).toEqual(['2027-06-01 19:00']);
  });

  test('a permission revoked in the system settings turns reminders off', async () => {
    const { appLifecycle, notifications, journal, listTimes } = await startScheduler('2026-06-01');

    await notifications.configure({ permission: 'denied' });
    appLifecycle.setState('active');
    await jest.runAllTimersAsync();

    expect(journal.preferences.getState()).toMatchObject({
      reminderEnabled: false,
      isReminderPermissionDenied: true,
    });
    expect(await listTimes('scheduled')).toEqual([]);
  });
});

test('a tap that the system reports twice is handled once', async () => {
  const { scheduler, notifications } = await setUpScheduler();
  const listener = jest.fn();
  scheduler.subscribeToTaps(listener);

  notifications.tapNotification('memory-2027-01-11');
  await jest.runAllTimersAsync();
  notifications.tapNotification('memory-2027-01-11');

  expect(listener).toHaveBeenCalledTimes(1);
});
