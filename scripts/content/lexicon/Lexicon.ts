import type { BengaliString, Region } from '../../../src/domain/pack';
import { attachClitics } from '../morphology';
import type { InflectedForm } from '../morphology/types';

/** One way to read a spelling, which may span several tokens. */
export interface Reading extends BengaliString {
  kind: 'word' | 'name' | 'glossary';
  origin: 'headword' | 'listed' | 'generated' | 'clitic';
  /** The source file that declares it. */
  file: string;
  wordId?: string;
  /** Absent when both regions use it. */
  region?: Region;
  english?: string;
  inflection?: string;
  pronoun?: string;
  /** Describes the clitic -ই or -ও, which follows any inflection. */
  clitic?: string;
  grammarIds: string[];
}

export function isUsedInRegion(reading: Reading, region: Region): boolean {
  return reading.region === undefined || reading.region === region;
}

/** Splits `text` into its last token and the tokens before it, which keep a trailing space. */
export function splitLastToken({ script, romanization }: BengaliString) {
  const scriptOffset = script.lastIndexOf(' ') + 1;
  const romanizationOffset = romanization.lastIndexOf(' ') + 1;
  return {
    prefix: {
      script: script.slice(0, scriptOffset),
      romanization: romanization.slice(0, romanizationOffset),
    },
    lastToken: {
      script: script.slice(scriptOffset),
      romanization: romanization.slice(romanizationOffset),
    },
  };
}

/** Returns the readings that `inflect` generates from the last token of `base`. */
export function deriveReadings(
  base: Reading,
  origin: 'generated' | 'clitic',
  inflect: (token: BengaliString) => InflectedForm[],
): Reading[] {
  const { prefix, lastToken } = splitLastToken(base);
  return inflect(lastToken).map(form => ({
    ...base,
    origin,
    script: prefix.script + form.script,
    romanization: prefix.romanization + form.romanization,
    ...(origin === 'clitic'
      ? { clitic: form.inflection }
      : { inflection: form.inflection, pronoun: form.pronoun }),
    grammarIds: [...base.grammarIds, ...form.grammarIds],
  }));
}

/** Indexes readings by spelling and by word. */
export class Lexicon {
  maxTokenCount = 1;
  private readonly readingsByScript = new Map<string, Reading[]>();
  private readonly readingsByWordId = new Map<string, Reading[]>();

  addReading(reading: Reading): void {
    const append = (index: Map<string, Reading[]>, key: string) => {
      const readings = index.get(key);
      if (readings) readings.push(reading);
      else index.set(key, [reading]);
    };
    append(this.readingsByScript, reading.script);
    if (reading.wordId) append(this.readingsByWordId, reading.wordId);
    this.maxTokenCount = Math.max(this.maxTokenCount, reading.script.split(' ').length);
  }

  /** Includes readings with the clitic -ই or -ও, which are derived on demand. */
  findReadings(script: string): Reading[] {
    const readings = this.readingsByScript.get(script) ?? [];
    if (!/[ইও]$/.test(script)) return readings;
    const cliticReadings = (this.readingsByScript.get(script.slice(0, -1)) ?? [])
      .flatMap(host => deriveReadings(host, 'clitic', attachClitics))
      .filter(reading => reading.script === script);
    return [...readings, ...cliticReadings];
  }

  listWordReadings(wordId: string): Reading[] {
    return this.readingsByWordId.get(wordId) ?? [];
  }

  listReadings(): Reading[] {
    return [...this.readingsByScript.values()].flat();
  }
}
