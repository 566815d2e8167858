import { useState } from 'react';

import { PreferencesStep } from '../onboarding/PreferencesStep';
import { WelcomeStep } from '../onboarding/WelcomeStep';
import { Screen } from '../ui/Screen';

export function OnboardingScreen() {
  const [isWelcomeShown, setIsWelcomeShown] = useState(true);
  return (
    <Screen backdrop={isWelcomeShown ? 'gradient' : 'alpona'}>
      {isWelcomeShown ? (
        <WelcomeStep onContinue={() => setIsWelcomeShown(false)} />
      ) : (
        <PreferencesStep onBack={() => setIsWelcomeShown(true)} />
      )}
    </Screen>
  );
}
