import { fireEvent, screen } from 'expo-router/testing-library';

import type { Journal } from '@/storage/Journal';

import { createTestServices } from './createTestServices';
import { openTestJournal } from './journal';

/** Returns services whose journal `seed` has filled, with `seed`'s result. */
export async function seedServices<Result>(seed: (journal: Journal) => Promise<Result>) {
  const services = createTestServices();
  const journal = await openTestJournal(services);
  return { services, journal, seeded: await seed(journal) };
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Makes each statement that matches `pattern` fail, until the returned function is called. */
export function failStatements(
  services: ReturnType<typeof createTestServices>,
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
