import type { BengaliString, Example, Region, SpokenText, Token } from '../../src/domain/pack';
import { type Clip, describeClip, type Voice } from '../audio/clips';
import type { ReportError, SourceLocation } from './errors';
import { mapRegions, mergeRegions } from './regions';
import type { CompiledToken, Sentence } from './sentences/SentenceCompiler';

/** Collects the clips, tokens and examples that the pack refers to, each once. */
export class PackCollector {
  readonly clipsByFile = new Map<string, Clip>();
  readonly tokensById = new Map<string, Token>();
  readonly examplesById = new Map<string, Example>();
  private readonly usedFormsByWordId = mapRegions(() => new Map<string, BengaliString[]>());

  constructor(private readonly reportError: ReportError) {}

  addClip(text: BengaliString, location: SourceLocation, voice: Voice = 'female'): SpokenText {
    const { script, romanization } = text;
    try {
      const clip = describeClip({ script, romanization }, voice);
      this.clipsByFile.set(clip.audioFile, clip);
      return { script, romanization, audioFile: clip.audioFile };
    } catch (error) {
      this.reportError(location, error instanceof Error ? error.message : String(error));
      return { script, romanization, audioFile: '' };
    }
  }

  /** Returns the token's id. */
  addToken({ record, readings: [reading] }: CompiledToken, region: Region): string {
    this.tokensById.set(record.id, record);
    if (reading.wordId) {
      const forms = this.listUsedForms(reading.wordId, region);
      if (!forms.includes(reading)) forms.push(reading);
      this.usedFormsByWordId[region].set(reading.wordId, forms);
    }
    return record.id;
  }

  /** Returns `sentence` in the pack's form, without adding it to the examples. */
  addSpokenSentence(sentence: Sentence, location: SourceLocation, voice?: Voice): Example {
    const texts = mapRegions(region => ({
      ...this.addClip(sentence[region], location, voice),
      english: sentence[region].english,
      tokenIds: sentence[region].tokens.map(token => this.addToken(token, region)),
    }));
    return { id: sentence.id, ...mergeRegions(texts) };
  }

  /** Returns the example's id. */
  addExample(sentence: Sentence, location: SourceLocation): string {
    if (!this.examplesById.has(sentence.id)) {
      this.examplesById.set(sentence.id, this.addSpokenSentence(sentence, location));
    }
    return sentence.id;
  }

  listUsedForms(wordId: string, region: Region): BengaliString[] {
    return this.usedFormsByWordId[region].get(wordId) ?? [];
  }
}
