import type { Clip } from './clips';
import { VOICE_DIRECTORY } from './paths';
import { runProgram } from './runProgram';
import { countSamples, parsePcm } from './samples';
import { CARRIER_VOWEL_PREFIX } from './textPhonemes';

const WORDS_PER_MINUTE = 140;
/** Below the default of 100, at which open vowels reach full scale inside the synthesizer. */
const AMPLITUDE = 60;
const WAV_HEADER_BYTES = 44;
/** Measured at `WORDS_PER_MINUTE`; the same for both voices and every voiced stop. */
const CARRIER_VOWEL_MS = 33;

export async function synthesizeSpeech({ voice, phonemes }: Clip): Promise<Float32Array> {
  const args = ['--load', '-v', `./${voice}`, '-s', `${WORDS_PER_MINUTE}`, '-a', `${AMPLITUDE}`];
  // A relative voice path keeps the checkout location out of the voice name.
  const wav = await runProgram('espeak-ng', [...args, '--stdout', phonemes], VOICE_DIRECTORY);
  const samples = parsePcm(wav.subarray(WAV_HEADER_BYTES));
  return phonemes.startsWith(CARRIER_VOWEL_PREFIX)
    ? samples.subarray(countSamples(CARRIER_VOWEL_MS))
    : samples;
}
