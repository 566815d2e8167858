/** The store timed out, is unreachable or refused the request. */
export class StoreUnavailable extends Error {
  override readonly name = 'StoreUnavailable';
}

/** The learner dismissed the purchase sheet or the sign-in prompt. */
export class PurchaseCancelled extends Error {
  override readonly name = 'PurchaseCancelled';
}

/** The purchase awaits approval or payment, and grants nothing until the store confirms it. */
export class PurchasePending extends Error {
  override readonly name = 'PurchasePending';
}
