import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { StartResult } from '../stores/sessionStart';
import type { AppThunk } from '../stores/store';
import { useAppDispatch } from './useStore';

export type TabParams = { Learn: undefined; Words: undefined; Review: undefined };

export type StackParams = {
  Onboarding: undefined;
  Preferences: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  UnitDetail: { unitId: number };
  Player: undefined;
  WordDetail: { wordId: string };
  PhraseCategory: { categoryId: string };
  PhraseDetail: { phraseId: string };
  FamilyTerms: undefined;
  RomanizationGuide: undefined;
  Paywall: undefined;
  Settings: undefined;
  About: undefined;
  Document: { documentId: 'privacy' | 'terms' | 'licenses' };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

/** Returns a function that runs a start thunk, then opens the player or the Paywall. */
export function useSessionLauncher() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (startThunk: AppThunk<StartResult>) => {
    const result = dispatch(startThunk);
    if (result === 'started') navigation.navigate('Player');
    if (result === 'premiumRequired') navigation.navigate('Paywall');
  };
}
