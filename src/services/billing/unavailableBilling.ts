import { StoreUnavailableError, type Billing } from './Billing';

const rejectAsUnavailable = (): Promise<never> => Promise.reject(new StoreUnavailableError());

/** The production `Billing`. The app links no store SDK, so it never grants an entitlement. */
export const unavailableBilling: Billing = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlements: rejectAsUnavailable,
  subscribe: () => () => undefined,
};
