import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { TabNavigator } from './TabNavigator';
import { AboutScreen } from '../components/screens/AboutScreen';
import { DocumentScreen } from '../components/screens/DocumentScreen';
import { FamilyTermsScreen } from '../components/screens/FamilyTermsScreen';
import { OnboardingScreen } from '../components/screens/OnboardingScreen';
import { PaywallScreen } from '../components/screens/PaywallScreen';
import { PhraseCategoryScreen } from '../components/screens/PhraseCategoryScreen';
import { PhraseDetailScreen } from '../components/screens/PhraseDetailScreen';
import { PlayerScreen } from '../components/screens/PlayerScreen';
import { PreferencesScreen } from '../components/screens/PreferencesScreen';
import { RomanizationGuideScreen } from '../components/screens/RomanizationGuideScreen';
import { SettingsScreen } from '../components/screens/SettingsScreen';
import { UnitDetailScreen } from '../components/screens/UnitDetailScreen';
import { WordDetailScreen } from '../components/screens/WordDetailScreen';
import { useIsMotionReduced } from '../hooks/useMotion';
import type { StackParams } from '../hooks/useNavigation';
import { useServices } from '../hooks/useServices';
import { useSetting } from '../hooks/useStore';
import { DARK_PALETTE, usePalette } from '../theme';

const Stack = createNativeStackNavigator<StackParams>();

/** With `getComponent` and inlineRequires, the modules of a screen run when it first opens. */
export function RootNavigator() {
  const palette = usePalette();
  const isMotionReduced = useIsMotionReduced();
  const isOnboarded = useSetting('onboarded');
  const navigationRef = useNavigationContainerRef<StackParams>();
  const { reminders } = useServices();

  useEffect(() => {
    if (!isOnboarded) return;
    return reminders.subscribeToTaps(() =>
      navigationRef.navigate('Tabs', { screen: 'Learn' }, { pop: true }),
    );
  }, [isOnboarded, navigationRef, reminders]);

  const theme = {
    ...DefaultTheme,
    dark: palette === DARK_PALETTE,
    colors: {
      ...DefaultTheme.colors,
      background: palette.screenBackground,
      border: palette.outline,
    },
  };

  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="UnitDetail" getComponent={() => UnitDetailScreen} />
            <Stack.Screen name="WordDetail" getComponent={() => WordDetailScreen} />
            <Stack.Screen name="PhraseCategory" getComponent={() => PhraseCategoryScreen} />
            <Stack.Screen name="FamilyTerms" getComponent={() => FamilyTermsScreen} />
            <Stack.Screen name="RomanizationGuide" getComponent={() => RomanizationGuideScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="About" getComponent={() => AboutScreen} />
            <Stack.Screen name="Document" getComponent={() => DocumentScreen} />
            <Stack.Group
              screenOptions={{
                animation: isMotionReduced ? 'none' : 'slide_from_bottom',
                // From iOS 26 a swipe anywhere goes back by default, which would steal a flashcard's.
                fullScreenGestureEnabled: false,
              }}
            >
              <Stack.Screen name="Player" getComponent={() => PlayerScreen} />
              <Stack.Screen name="PhraseDetail" getComponent={() => PhraseDetailScreen} />
              <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
            <Stack.Screen name="Preferences" getComponent={() => PreferencesScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
