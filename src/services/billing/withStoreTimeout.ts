import { PurchaseCancelled, PurchasePending, StoreUnavailable } from './errors';
import type { Billing } from './types';

export const STORE_TIMEOUT_MS = 10_000;

/**
 * Limits the wait for the store to STORE_TIMEOUT_MS, and maps every failure other than a
 * cancelled or pending purchase to StoreUnavailable.
 */
export function withStoreTimeout(billing: Billing): Billing {
  function getProducts() {
    return callWithTimeout(() => billing.getProducts());
  }

  // Time spent in a store sheet has no limit, so a timed request checks availability first.
  async function openSheet<Result>(request: () => Promise<Result>): Promise<Result> {
    await getProducts();
    return callStore(request);
  }

  return {
    getProducts,
    purchase: productId => openSheet(() => billing.purchase(productId)),
    restore: options =>
      options?.allowSignInPrompt
        ? openSheet(() => billing.restore(options))
        : callWithTimeout(() => billing.restore(options)),
    openManagement: () => openSheet(() => billing.openManagement()),
    subscribe: listener => billing.subscribe(listener),
  };
}

async function callWithTimeout<Result>(request: () => Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new StoreUnavailable(`Store request timed out after ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([callStore(request), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

async function callStore<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    if (
      error instanceof PurchaseCancelled ||
      error instanceof PurchasePending ||
      error instanceof StoreUnavailable
    ) {
      throw error;
    }
    throw new StoreUnavailable('Store request failed', { cause: error });
  }
}
