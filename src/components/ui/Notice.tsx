import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { NoteText } from './NoteText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyles, RADIUS, usePalette, type ColorName } from '../../theme';

const NOTICE_TONES = {
  info: {
    background: 'accentContainer',
    color: 'accentForeground',
    icon: 'information-circle-outline',
  },
  success: { background: 'successContainer', color: 'success', icon: 'checkmark-circle' },
  error: { background: 'errorContainer', color: 'error', icon: 'alert-circle' },
} satisfies Record<string, { background: ColorName; color: ColorName; icon: IconName }>;

export interface NoticeProps {
  tone?: keyof typeof NOTICE_TONES;
  icon?: IconName;
  title?: string;
  message?: string;
}

export function Notice({ tone = 'info', icon, title, message }: NoticeProps) {
  const styles = useStyles();
  const { background, color, icon: toneIcon } = NOTICE_TONES[tone];
  return (
    <View accessible style={[styles.notice, { backgroundColor: usePalette()[background] }]}>
      <Icon name={icon ?? toneIcon} size={22} color={color} />
      <View style={styles.text}>
        {title !== undefined && <AppText variant="emphasis">{title}</AppText>}
        {message !== undefined && <NoteText>{message}</NoteText>}
      </View>
    </View>
  );
}

/** A notice that reports the result of an action, so screen readers say it when it appears. */
export function AnnouncedNotice(props: NoticeProps) {
  useAnnouncement([props.title, props.message].filter(Boolean).join('. '));
  return <Notice {...props} />;
}

const useStyles = createStyles(palette => ({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: 14,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  text: { flex: 1, gap: 2 },
}));
