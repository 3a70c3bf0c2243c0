import type { Application } from '@/application/createApplication';

import { generateJournal } from './generateJournal';
import { loadSampleFamily, type SampleFamilyIds } from './sampleFamily/loadSampleFamily';
import { devClock, type DevClock } from './standIns/devClock';
import type { FakeBilling } from './standIns/fakeBilling';
import type { FakeNotifications } from './standIns/fakeNotifications';

/** What the control panel can do. Browser tests call the same object as `devControls`. */
export interface DevControls {
  application: Application;
  /** Only the browser uses this clock. */
  clock: DevClock;
  billing: FakeBilling;
  /** Has its controls only in the browser. A phone delivers real notifications. */
  notifications: FakeNotifications;
  loadSampleFamily(): Promise<SampleFamilyIds>;
  /** Adds a profile with `wordCount` generated words, and returns its id. */
  generateProfile(wordCount: number): Promise<string>;
}

declare global {
  var devControls: DevControls;
}

export function createDevControls(application: Application): DevControls {
  return {
    application,
    clock: devClock,
    billing: application.services.billing as FakeBilling,
    notifications: application.services.notifications as FakeNotifications,
    loadSampleFamily: () => loadSampleFamily(application.journal),
    generateProfile: async (wordCount) =>
      (await generateJournal(application.journal, wordCount)).profileId,
  };
}
