import type { Application } from '@/application/createApplication';

/** What the control panel can do. Browser tests call the same object as `devControls`. */
export interface DevControls {
  application: Application;
}

declare global {
  var devControls: DevControls;
}

export function createDevControls(application: Application): DevControls {
  return { application };
}
