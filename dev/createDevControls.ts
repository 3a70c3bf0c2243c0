import type { Application } from '@/application/createApplication';

import { devClock, type DevClock } from './standIns/devClock';

/** What the control panel can do. Browser tests call the same object as `devControls`. */
export interface DevControls {
  application: Application;
  /** Only the browser uses this clock. */
  clock: DevClock;
}

declare global {
  var devControls: DevControls;
}

export function createDevControls(application: Application): DevControls {
  return { application, clock: devClock };
}
