import { createTestDeviceServices } from './deviceServices';
import { createMemoryKeyValueStore, createTestStorageServices } from './storageServices';

/** One device's stand-ins for every service, with their test controls. */
export function createTestServices() {
  const storageServices = createTestStorageServices();
  return {
    ...storageServices,
    ...createTestDeviceServices(),
    secureStore: createMemoryKeyValueStore(),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
