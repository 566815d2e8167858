import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, IconTile, type IconName } from './Icon';
import { RaisedSurface } from './RaisedSurface';
import { RADIUS } from '../../theme';

interface FeatureRowProps {
  icon: IconName;
  title: string;
  description: string;
}

export function FeatureRow({ icon, title, description }: FeatureRowProps) {
  return (
    <View style={styles.row}>
      <IconTile name={icon} background="cardBackground" />
      <FeatureText title={title} description={description} />
    </View>
  );
}

/** A feature row that opens another screen. */
export function FeatureLink({ icon, onPress, ...text }: FeatureRowProps & { onPress: () => void }) {
  return (
    <RaisedSurface onPress={onPress} radius={RADIUS.card} contentStyle={[styles.row, styles.link]}>
      <IconTile name={icon} />
      <FeatureText {...text} />
      <Icon name="chevron-forward" />
    </RaisedSurface>
  );
}

export function FeatureText({ title, description }: Omit<FeatureRowProps, 'icon'>) {
  return (
    <View style={styles.text}>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="caption" color="foregroundSecondary">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  link: { padding: 12 },
  text: { flex: 1 },
});
