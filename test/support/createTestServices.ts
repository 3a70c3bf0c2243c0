import { createFakeBilling } from '../../dev/standIns/fakeBilling';
import { createFakeNotifications } from '../../dev/standIns/fakeNotifications';
import { createTestPlayer, createTestRecorder } from './audioServices';
import { testDateTimePickers } from './dateTimePickers';
import { createTestDeviceServices } from './deviceServices';
import { createTestDocumentPicker, createTestPrinter, createTestSharing } from './documentServices';
import { createTestNetworkServices, type ServerEndpoint } from './networkServices';
import { createTestPhotoServices } from './photoServices';
import { createMemoryKeyValueStore, createTestStorageServices } from './storageServices';

/** One device's stand-ins for every service, with their test controls. Sync needs `server`. */
export function createTestServices(server?: ServerEndpoint) {
  const storageServices = createTestStorageServices();
  return {
    ...storageServices,
    ...createTestDeviceServices(),
    ...createTestNetworkServices(storageServices, server),
    billing: createFakeBilling(storageServices),
    ...createTestPhotoServices(storageServices.disk),
    player: createTestPlayer(),
    recorder: createTestRecorder(storageServices.documents),
    dateTimePickers: testDateTimePickers,
    notifications: createFakeNotifications(storageServices),
    secureStore: createMemoryKeyValueStore(),
    sharing: createTestSharing(storageServices),
    documentPicker: createTestDocumentPicker(storageServices),
    printer: createTestPrinter(storageServices),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
