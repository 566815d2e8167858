import { setAudioModeAsync } from 'expo-audio';

let isConfigured = false;

/** Makes speech audible despite the silent switch. Never rejects; the next call retries. */
export async function configureAudioSession(): Promise<void> {
  if (isConfigured) return;
  try {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: false,
      // The session stays active between clips, so ducking would lower other apps indefinitely.
      interruptionMode: 'mixWithOthers',
    });
    isConfigured = true;
  } catch {
    // Playback still works in the default mode.
  }
}
