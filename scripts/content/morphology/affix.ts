import type { BengaliString } from '../../../src/domain/pack';

/** A suffix, or a substring to replace, in both writing systems. */
export type Affix = readonly [script: string, romanization: string];

export function createText(script: string, romanization: string): BengaliString {
  return { script: script.normalize('NFC'), romanization: romanization.normalize('NFC') };
}

export function appendSuffix(stem: BengaliString, [script, romanization]: Affix): BengaliString {
  return createText(stem.script + script, joinRomanization(stem.romanization, romanization));
}

/** Returns undefined unless both the script and the romanization end with the suffix. */
export function removeSuffix(text: BengaliString, suffix: Affix): BengaliString | undefined {
  const { script, romanization } = createText(...suffix);
  if (!text.script.endsWith(script) || !text.romanization.endsWith(romanization)) return undefined;
  return createText(
    text.script.slice(0, text.script.length - script.length),
    text.romanization.slice(0, text.romanization.length - romanization.length),
  );
}

function joinRomanization(stem: string, suffix: string): string {
  // A hyphen keeps n + g from reading as the digraph ng: din-gulo.
  if (stem.endsWith('n') && suffix.startsWith('g')) return `${stem}-${suffix}`;
  // ch or chh followed by chh is one long consonant: nacchhi.
  if (suffix.startsWith('chh')) return stem.replace(/chh?$/, 'c') + suffix;
  return stem + suffix;
}
