import { useRef, useState } from 'react';

import type { StoreNoticeKind } from './StoreNotice';
import { useAppDispatch } from '../../hooks/useStore';
import {
  openSubscriptionManagement,
  requestSubscription,
  requestRestoration,
  type StoreOutcome,
} from '../../stores/subscription';

type RequestKind = 'purchase' | 'restore' | 'manage';
type NoticesByOutcome = Record<StoreOutcome, StoreNoticeKind | null>;

const PURCHASE_NOTICES: NoticesByOutcome = {
  premium: null,
  inactive: 'notActivated',
  cancelled: null,
  pending: 'pending',
  unavailable: 'unavailable',
};
const RESTORE_NOTICES: NoticesByOutcome = {
  ...PURCHASE_NOTICES,
  premium: 'restored',
  inactive: 'nothingToRestore',
};

/** Runs one store request at a time and keeps the notice that describes its outcome. */
export function useStoreRequests() {
  const dispatch = useAppDispatch();
  const isRunning = useRef(false);
  const [activeRequest, setActiveRequest] = useState<RequestKind | null>(null);
  const [noticeKind, setNoticeKind] = useState<StoreNoticeKind | null>(null);

  async function runRequest(kind: RequestKind, sendRequest: () => Promise<StoreNoticeKind | null>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setActiveRequest(kind);
    setNoticeKind(null);
    setNoticeKind(await sendRequest());
    setActiveRequest(null);
    isRunning.current = false;
  }

  return {
    activeRequest,
    noticeKind,
    clearNotice: () => setNoticeKind(null),
    requestPurchase: (productId: string) =>
      runRequest(
        'purchase',
        async () => PURCHASE_NOTICES[await dispatch(requestSubscription(productId))],
      ),
    requestRestore: () =>
      runRequest('restore', async () => RESTORE_NOTICES[await dispatch(requestRestoration())]),
    requestManagement: () =>
      runRequest('manage', async () =>
        (await dispatch(openSubscriptionManagement())) ? null : 'unavailable',
      ),
  };
}
