import { t } from '../../i18n';
import { AnnouncedNotice, type NoticeProps } from '../ui/Notice';

const NOTICE_TONES = {
  unavailable: 'error',
  pending: 'info',
  notActivated: 'error',
  nothingToRestore: 'info',
  restored: 'success',
} satisfies Record<string, NoticeProps['tone']>;

export type StoreNoticeKind = keyof typeof NOTICE_TONES;

export function StoreNotice({ kind }: { kind: StoreNoticeKind }) {
  return (
    <AnnouncedNotice tone={NOTICE_TONES[kind]} {...t(`store.${kind}`, { returnObjects: true })} />
  );
}
