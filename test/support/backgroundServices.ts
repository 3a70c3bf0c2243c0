import { createFakeBilling } from '../../dev/standIns/fakeBilling';
import { createFakeNotifications } from '../../dev/standIns/fakeNotifications';
import { createTestAppLifecycle } from './appLifecycle';
import { createTestStorageServices } from './storageServices';

/** What billing and reminders need. Unlike `createTestServices`, it loads no React Native. */
export function createTestBackgroundServices() {
  const storageServices = createTestStorageServices();
  return {
    ...storageServices,
    appLifecycle: createTestAppLifecycle(),
    billing: createFakeBilling(storageServices),
    notifications: createFakeNotifications(storageServices),
  };
}
