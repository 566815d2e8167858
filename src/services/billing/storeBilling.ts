import type { ActiveSubscription, StoreBillingModule } from '../../../modules/store-billing/types';
import { PurchaseCancelled, PurchasePending, StoreUnavailable } from './errors';
import { PRODUCT_IDS, type Billing, type Product, type StoreEntitlement } from './types';

const PLANS: Pick<Product, 'id' | 'period'>[] = [
  { id: PRODUCT_IDS.monthly, period: 'month' },
  { id: PRODUCT_IDS.yearly, period: 'year' },
];
const PLAN_IDS = PLANS.map(plan => plan.id);

/** Billing on the App Store or Google Play. `nativeModule` is null where it is not linked. */
export function createStoreBilling(nativeModule: StoreBillingModule | null): Billing {
  function requireModule(): StoreBillingModule {
    if (!nativeModule) throw new StoreUnavailable('Native module StoreBilling is not linked');
    return nativeModule;
  }

  async function getProducts(): Promise<Product[]> {
    const storeProducts = await requireModule().getProducts(PLAN_IDS);
    const products = PLANS.flatMap(plan => {
      const match = storeProducts.find(({ id }) => id === plan.id);
      return match ? [{ ...plan, displayPrice: match.displayPrice, price: match.price }] : [];
    });
    if (products.length === 0) {
      throw new StoreUnavailable(`Store returned no product for ids ${PLAN_IDS.join(', ')}`);
    }
    return products;
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const subscriptions = await requireModule().getActiveSubscriptions();
    return toEntitlement(subscriptions.find(({ productId }) => PLAN_IDS.includes(productId)));
  }

  return {
    getProducts,

    async purchase(productId) {
      // Play treats the plans as independent products and would charge for both.
      const currentEntitlement = await getEntitlement();
      if (currentEntitlement.isPremium) return currentEntitlement;

      const result = await requireModule().purchase(productId);
      switch (result.status) {
        case 'purchased':
          return toEntitlement(result.subscription);
        case 'cancelled':
          throw new PurchaseCancelled(`Purchase of "${productId}" was cancelled`);
        case 'pending':
          throw new PurchasePending(`Purchase of "${productId}" is pending`);
      }
    },

    async restore(options) {
      if (options?.allowSignInPrompt) {
        const status = await requireModule().syncPurchases();
        if (status === 'cancelled') throw new PurchaseCancelled('Store sign-in was cancelled');
      }
      const entitlement = await getEntitlement();
      // Offline, both stores answer from a device cache that may predate a renewal. A negative
      // result therefore counts only if a product request also succeeds.
      if (!entitlement.isPremium) await getProducts();
      return entitlement;
    },

    async openManagement() {
      await requireModule().openManagement();
    },

    subscribe(listener) {
      const subscription = nativeModule?.addListener('onTransactionUpdate', () => listener());
      return () => subscription?.remove();
    },
  };
}

function toEntitlement(subscription: ActiveSubscription | undefined): StoreEntitlement {
  if (!subscription) return { isPremium: false, productId: null, expiresAt: null };
  const { productId, expiresAtMs } = subscription;
  const expiresAt = expiresAtMs === undefined ? null : new Date(expiresAtMs).toISOString();
  return { isPremium: true, productId, expiresAt };
}
