import { and, eq, lte } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../database/client.js';
import { accounts } from '../database/schema.js';

type Account = typeof accounts.$inferSelect;
export type Subscription = Pick<
  Account,
  'syncAllowedUntil' | 'unlimitedWords' | 'subscriptionVerifiedAt'
>;

export async function insertAccount(
  executor: Executor,
  account: typeof accounts.$inferInsert,
): Promise<Account> {
  return getOnlyRow(await executor.insert(accounts).values(account).returning());
}

export async function getAccount(executor: Executor, id: string): Promise<Account> {
  return getOnlyRow(await executor.select().from(accounts).where(eq(accounts.id, id)));
}

/** The share lock keeps the code valid until the transaction ends. */
export async function lockAccountByRecoveryCode(
  transaction: Executor,
  recoveryCodeHash: string,
): Promise<Account | undefined> {
  const [account] = await transaction
    .select()
    .from(accounts)
    .where(eq(accounts.recoveryCodeHash, recoveryCodeHash))
    .for('share');
  return account;
}

/** A transaction that needs both locks takes this one before a profile's. */
export async function lockAccount(transaction: Executor, id: string): Promise<void> {
  await transaction
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, id))
    .for('no key update');
}

export async function updateRecoveryCode(
  executor: Executor,
  id: string,
  recoveryCodeHash: string,
): Promise<void> {
  await executor.update(accounts).set({ recoveryCodeHash }).where(eq(accounts.id, id));
}

/** Returns false if the stored subscription was verified later. */
export async function updateSubscription(
  executor: Executor,
  id: string,
  subscription: Subscription,
): Promise<boolean> {
  const isNewer = lte(accounts.subscriptionVerifiedAt, subscription.subscriptionVerifiedAt);
  const result = await executor
    .update(accounts)
    .set(subscription)
    .where(and(eq(accounts.id, id), isNewer));
  return result.rowCount === 1;
}

/** Foreign keys cascade to everything that the account stores. */
export async function deleteAccountRow(executor: Executor, id: string): Promise<void> {
  await executor.delete(accounts).where(eq(accounts.id, id));
}
