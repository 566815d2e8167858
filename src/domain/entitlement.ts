import { DAY_MS } from './dates';
import type { Entitlement } from './records';

const DAYS_AFTER_EXPIRY = 3;
const DAYS_AFTER_LAST_CHECK = 35;

/** Builds the cached record from the store's report. A reported expiry locks at once. */
export function createEntitlement(
  report: Omit<Entitlement, 'lastCheckedAt'>,
  now: Date,
): Entitlement {
  const expiry = report.expiresAt === null ? null : new Date(report.expiresAt);
  return {
    isPremium: report.isPremium && (expiry === null || expiry > now),
    productId: report.productId,
    expiresAt: expiry?.toISOString() ?? null,
    lastCheckedAt: now.toISOString(),
  };
}

/** Cached premium outlasts `expiresAt`, because the subscription may have renewed offline. */
export function hasPremiumAccess(entitlement: Entitlement, now: Date): boolean {
  const { isPremium, expiresAt, lastCheckedAt } = entitlement;
  const referenceTime = expiresAt ?? lastCheckedAt;
  if (!isPremium || referenceTime === null) return false;
  const dayCount = expiresAt === null ? DAYS_AFTER_LAST_CHECK : DAYS_AFTER_EXPIRY;
  return now.getTime() <= Date.parse(referenceTime) + dayCount * DAY_MS;
}

/** Rounds down, so that the saving is never overstated. Returns 0 when there is none. */
export function calculateSavingPercent(monthlyPrice: number, yearlyPrice: number): number {
  if (monthlyPrice <= 0) return 0;
  const savingPercent = 100 * (1 - yearlyPrice / (12 * monthlyPrice));
  // toFixed removes binary error, which would turn an exact 20% into 19%.
  return Math.max(0, Math.floor(Number(savingPercent.toFixed(6))));
}
