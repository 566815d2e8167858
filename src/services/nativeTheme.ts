import { Appearance } from 'react-native';

import type { Settings } from '../domain/records';

export function setNativeTheme(theme: Settings['theme']): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
