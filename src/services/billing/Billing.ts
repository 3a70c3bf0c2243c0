import type { Timestamp } from '@/domain/types';

export const PRODUCT_IDS = [
  'unlimitedWords',
  'extraProfiles',
  'syncMonthly',
  'syncYearly',
] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

interface Product {
  /** In the store account's currency. Only for comparing products. */
  price: number;
  /** The price as the store formats it. */
  displayPrice: string;
}

export type ProductCatalog = Record<ProductId, Product>;

/** What the store has verified for the current store account. */
export interface StoreEntitlements {
  unlimitedWords: boolean;
  extraProfiles: boolean;
  /** Null when no subscription is on record. After a refund it is the time of the refund. */
  syncExpiresAt: Timestamp | null;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlements: StoreEntitlements }
  /** The store waits for an approval or a payment, and notifies subscribers when it has it. */
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The phone's store. A method rejects when the store cannot answer. */
export interface Billing {
  getProducts(): Promise<ProductCatalog>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Fetches the account's purchases from other phones. The store may ask for a sign-in. */
  restore(): Promise<StoreEntitlements>;
  getEntitlements(): Promise<StoreEntitlements>;
  /** Calls `listener` after an approval, renewal or refund. Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
}

export class StoreUnavailableError extends Error {
  constructor() {
    super('No store is available on this device');
    this.name = 'StoreUnavailableError';
  }
}
