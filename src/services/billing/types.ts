export const PRODUCT_IDS = {
  monthly: 'app.ektu.bengali.premium.monthly',
  yearly: 'app.ektu.bengali.premium.yearly',
} as const;

export type Product = {
  id: string;
  /** Formatted by the store, in the currency of the learner's store account. */
  displayPrice: string;
  price: number;
  period: 'month' | 'year';
};

export type StoreEntitlement = {
  isPremium: boolean;
  productId: string | null;
  /** ISO 8601. Always null on Android, because Play gives the client no expiry. */
  expiresAt: string | null;
};

export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Resolves with the active subscription, without selling a second one, if one exists. */
  purchase(productId: string): Promise<StoreEntitlement>;
  /** Shows no store interface unless `allowSignInPrompt` is true. */
  restore(options?: { allowSignInPrompt: boolean }): Promise<StoreEntitlement>;
  openManagement(): Promise<void>;
  /** Calls `listener` on each store-side transaction update. Returns an unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
