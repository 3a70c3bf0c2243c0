import type { ProfileInput } from '@/domain/inputSchemas';
import { listDrafts } from '@/storage/drafts';
import type { Journal } from '@/storage/Journal';

import { createTestServices, type TestServices } from './createTestServices';
import { addTestProfile, openTestJournal } from './journal';
import { renderApp } from './renderApp';

/** Returns services whose journal `seed` has filled, with `seed`'s result. */
export async function seedServices<Result>(seed: (journal: Journal) => Promise<Result>) {
  const services = createTestServices();
  const journal = await openTestJournal(services);
  return { services, journal, seeded: await seed(journal) };
}

/** `journal` is a second connection, for adding data before `openRoute` and inspecting it after. */
export async function createDeviceWithChild(profile: Partial<ProfileInput> = {}) {
  const {
    services,
    journal,
    seeded: profileId,
  } = await seedServices((journal) => addTestProfile(journal, profile));
  return {
    services,
    journal,
    profileId,
    getDrafts: () => listDrafts(journal, profileId),
    openRoute: (subpath = '') =>
      renderApp({ services, initialUrl: `/profiles/${profileId}${subpath}` }),
  };
}

/** Makes each statement that matches `pattern` fail, until the returned function is called. */
export function failStatements(
  services: TestServices,
  pattern: RegExp,
  message = 'disk I/O error',
) {
  const { openDatabase } = services;
  let isFailing = true;
  services.openDatabase = async () => {
    const connection = await openDatabase();
    return {
      ...connection,
      query: (statement, parameters) =>
        isFailing && pattern.test(statement)
          ? Promise.reject(new Error(message))
          : connection.query(statement, parameters),
    };
  };
  return () => void (isFailing = false);
}
