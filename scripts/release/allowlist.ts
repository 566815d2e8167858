export const ANDROID_PERMISSIONS = [
  'android.permission.INTERNET', // Content pack download.
  'android.permission.ACCESS_NETWORK_STATE', // Required by Play Billing and the audio player.
  'android.permission.MODIFY_AUDIO_SETTINGS', // Audio playback.
  'android.permission.WAKE_LOCK', // Required by the audio player.
  'android.permission.POST_NOTIFICATIONS', // Daily reminder.
  'android.permission.RECEIVE_BOOT_COMPLETED', // Reschedules the reminder after a restart.
  'android.permission.VIBRATE', // Haptics.
  'com.android.vending.BILLING',
];

export const IOS_ENTITLEMENTS: string[] = [];

/** Usage descriptions and background modes in Info.plist. */
export const IOS_PERMISSION_KEYS: string[] = [];

/** Returns one problem for each name that is in only one of the two lists. */
export function compareWithAllowlist(kind: string, actual: string[], allowed: string[]): string[] {
  const unexpected = [...new Set(actual)].filter(name => !allowed.includes(name));
  const missing = allowed.filter(name => !actual.includes(name));
  return [
    ...unexpected.map(name => `${kind} ${name} is not in the allowlist`),
    ...missing.map(name => `${kind} ${name} is in the allowlist but not in the app`),
  ];
}
