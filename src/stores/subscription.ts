import { createEntitlement } from '../domain/entitlement';
import {
  PurchaseCancelled,
  PurchasePending,
  type Product,
  type StoreEntitlement,
} from '../services/billing';
import { refreshClock } from './clock';
import { setEntitlement } from './recordsSlice';
import { updateRuntime } from './runtimeSlice';
import { selectIsPremium } from './selectors';
import type { AppThunk } from './store';

export type StoreOutcome = 'premium' | 'inactive' | 'cancelled' | 'pending' | 'unavailable';

function issueReportNumber(): AppThunk<number> {
  return (dispatch, getState) => {
    const issuedReportNumber = getState().runtime.issuedReportNumber + 1;
    dispatch(updateRuntime({ issuedReportNumber }));
    return issuedReportNumber;
  };
}

function applyReport(report: StoreEntitlement, reportNumber: number): AppThunk {
  return (dispatch, getState) => {
    if (reportNumber < getState().runtime.appliedReportNumber) return;
    const now = dispatch(refreshClock());
    dispatch(updateRuntime({ appliedReportNumber: reportNumber }));
    dispatch(setEntitlement(createEntitlement(report, now)));
  };
}

/** The silent check. It is numbered when it starts, so a purchase made meanwhile outranks it. */
export function checkEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _, { billing }) => {
    const reportNumber = dispatch(issueReportNumber());
    // While the store is unavailable, the cached entitlement stays.
    const report = await billing.restore().catch(() => null);
    if (report) dispatch(applyReport(report, reportNumber));
  };
}

/** A request that the learner makes is numbered when it ends, so it outranks every check. */
function awaitStoreRequest(request: Promise<StoreEntitlement>): AppThunk<Promise<StoreOutcome>> {
  return async (dispatch, getState) => {
    try {
      const report = await request;
      dispatch(applyReport(report, dispatch(issueReportNumber())));
      return selectIsPremium(getState()) ? 'premium' : 'inactive';
    } catch (error) {
      if (error instanceof PurchaseCancelled) return 'cancelled';
      return error instanceof PurchasePending ? 'pending' : 'unavailable';
    }
  };
}

export function requestSubscription(productId: string): AppThunk<Promise<StoreOutcome>> {
  return (dispatch, _, { billing }) => dispatch(awaitStoreRequest(billing.purchase(productId)));
}

export function requestRestoration(): AppThunk<Promise<StoreOutcome>> {
  return (dispatch, _, { billing }) =>
    dispatch(awaitStoreRequest(billing.restore({ allowSignInPrompt: true })));
}

/** Resolves with an empty list when the store is unavailable. */
export function loadProducts(): AppThunk<Promise<Product[]>> {
  return (_dispatch, _getState, { billing }) => billing.getProducts().catch(() => []);
}

/** Resolves with whether the store's sheet opened. */
export function openSubscriptionManagement(): AppThunk<Promise<boolean>> {
  return async (dispatch, _, { billing }) => {
    try {
      await billing.openManagement();
    } catch {
      return false;
    }
    void dispatch(checkEntitlement());
    return true;
  };
}
