import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LearnScreen } from '../components/screens/LearnScreen';
import { ReviewScreen } from '../components/screens/ReviewScreen';
import { WordsScreen } from '../components/screens/WordsScreen';
import { Icon } from '../components/ui/Icon';
import type { TabParams } from '../hooks/useNavigation';
import { useSelectorOutsideSession } from '../hooks/useStore';
import { t } from '../i18n';
import { selectDueWordCount } from '../stores/selectors';
import { createStyles, FONT_FAMILIES, usePalette } from '../theme';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_ICONS = { Learn: 'school', Words: 'book', Review: 'refresh-circle' } as const;
const TAB_BAR_HEIGHT = 58;
const MAX_BADGE_COUNT = 99;

export function TabNavigator() {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const dueWordCount = useSelectorOutsideSession(selectDueWordCount);
  const badgeOptions = {
    tabBarBadge: dueWordCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : dueWordCount,
    tabBarAccessibilityLabel: t('tabs.dueLabel', { dueWordCount }),
  };

  return (
    <Tabs.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`tabs.${name}`),
        tabBarAccessibilityLabel: t(`tabs.${name}`),
        tabBarActiveTintColor: palette.foreground,
        tabBarInactiveTintColor: palette.foregroundSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={24}
            color={focused ? 'accentForeground' : 'foregroundSecondary'}
          />
        ),
      })}
    >
      <Tabs.Screen name="Learn" component={LearnScreen} />
      <Tabs.Screen name="Words" getComponent={() => WordsScreen} />
      <Tabs.Screen
        name="Review"
        getComponent={() => ReviewScreen}
        options={dueWordCount > 0 ? badgeOptions : {}}
      />
    </Tabs.Navigator>
  );
}

const useStyles = createStyles(palette => ({
  bar: {
    paddingTop: 2,
    borderTopColor: palette.outline,
    backgroundColor: palette.tabBarBackground,
  },
  label: { fontFamily: FONT_FAMILIES.sansBold, fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
  badge: {
    end: -11,
    fontFamily: FONT_FAMILIES.sansBold,
    fontWeight: 'normal',
    fontSize: 11,
    color: palette.onStatus,
    backgroundColor: palette.error,
  },
}));
