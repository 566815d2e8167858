import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { t } from '../../i18n';
import { GAP } from '../../theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { HeaderRow } from '../ui/StackHeader';

export function PlayerHeader({ questionCount }: { questionCount: number }) {
  const navigation = useAppNavigation();
  const answeredCount = useAppSelector(state => state.session?.results.length ?? 0);
  return (
    <HeaderRow>
      <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
      <View
        accessible
        role="progressbar"
        aria-label={t('player.progress')}
        aria-valuemin={0}
        aria-valuemax={questionCount}
        aria-valuenow={answeredCount}
        style={styles.progress}
      >
        <ProgressBar progress={answeredCount / questionCount} height={10} />
        <AppText variant="label" color="foregroundSecondary">
          {answeredCount}/{questionCount}
        </AppText>
      </View>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP },
});
