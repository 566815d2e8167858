import type { Pack } from '../domain/pack';
import type { RandomSource } from '../domain/random';
import type { Settings } from '../domain/records';
import type { AudioService } from './audio';
import type { Billing } from './billing';
import type { Haptics } from './haptics';
import type { PackUpdates } from './packUpdates';
import type { Reminders } from './reminders';
import type { KeyValueStorage } from './storage';
import type { SystemVoice } from './systemVoice';

/** Everything outside the app's own logic. An entry point passes these to App. */
export interface Services {
  audio: AudioService;
  billing: Billing;
  bundledPack: Pack;
  haptics: Haptics;
  packUpdates: PackUpdates;
  reminders: Reminders;
  storage: KeyValueStorage;
  systemVoice: SystemVoice;
  getNow: () => Date;
  getRandom: RandomSource;
  /** Applies the theme to native controls, such as the keyboard and the time picker. */
  setNativeTheme: (theme: Settings['theme']) => void;
}
