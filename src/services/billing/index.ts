export { PurchaseCancelled, PurchasePending, StoreUnavailable } from './errors';
export { PRODUCT_IDS } from './types';
export type { Billing, Product, StoreEntitlement } from './types';
export { STORE_TIMEOUT_MS, withStoreTimeout } from './withStoreTimeout';
