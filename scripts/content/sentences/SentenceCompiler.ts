import type { BengaliString, Region, Token } from '../../../src/domain/pack';
import type { ReportError, SourceLocation } from '../errors';
import { hashValue } from '../hash';
import type { Lexicon } from '../lexicon/Lexicon';
import { type ByRegion, mapRegions, requireRegions, selectRegionText } from '../regions';
import type { SentenceReference, SentenceSource } from '../source/schemas';
import type { Located } from '../source/types';
import { createTokenRecord } from './createTokenRecord';
import { type ResolvedToken, resolveTokens } from './resolveTokens';

export interface CompiledToken extends ResolvedToken {
  /** Its record in the pack. */
  record: Token;
}

export interface SentenceText extends BengaliString {
  english: string;
  tokens: CompiledToken[];
}

export interface Sentence extends ByRegion<SentenceText> {
  id: string;
}

/** Resolves sentences against the lexicon, and sentence ids against their definitions. */
export class SentenceCompiler {
  private readonly definitionsById = new Map<string, Located<SentenceSource>>();
  private readonly sentencesBySource = new Map<SentenceSource, Sentence | undefined>();

  constructor(
    sources: Located<SentenceReference>[],
    private readonly lexicon: Lexicon,
    private readonly reportError: ReportError,
  ) {
    for (const { value, location } of sources) {
      if (typeof value !== 'string' && value.id && !this.definitionsById.has(value.id)) {
        this.definitionsById.set(value.id, { value, location });
      }
    }
  }

  /** Returns undefined after an error, which is reported where the sentence is written. */
  compileSentence(reference: SentenceReference, location: SourceLocation): Sentence | undefined {
    if (typeof reference === 'string') {
      const definition = this.definitionsById.get(reference);
      if (definition) return this.compileSentence(definition.value, definition.location);
      this.reportError(location, `Unknown sentence id "${reference}"`);
      return undefined;
    }
    if (!this.sentencesBySource.has(reference)) {
      this.sentencesBySource.set(reference, this.createSentence(reference, location));
    }
    return this.sentencesBySource.get(reference);
  }

  /** `markup` may hold region markup and hints. Returns undefined after an error. */
  compileTokens(
    markup: string,
    region: Region,
    location: SourceLocation,
  ): CompiledToken[] | undefined {
    const tokens = resolveTokens(selectRegionText(markup, region), region, this.lexicon, cause =>
      this.reportError(location, cause),
    );
    return tokens?.map(token => ({
      ...token,
      record: createTokenRecord(token, tokens, location.file),
    }));
  }

  private createSentence(source: SentenceSource, location: SourceLocation): Sentence | undefined {
    const texts = requireRegions(region => this.createText(source, region, location));
    if (!texts) return undefined;
    const content = mapRegions(region => {
      const { script, english, tokens } = texts[region];
      return [script, english, tokens.map(token => token.record.id)];
    });
    return { id: source.id ?? `s${hashValue(content)}`, ...texts };
  }

  private createText(source: SentenceSource, region: Region, location: SourceLocation) {
    const tokens = this.compileTokens(source.script, region, location);
    if (tokens?.length === 0) this.reportError(location, `The ${region} script is empty`);
    if (!tokens?.length) return undefined;
    return {
      script: tokens.map(token => token.script + token.punctuation).join(' '),
      romanization: tokens
        .map(token => token.romanization + token.punctuation.replaceAll('।', '.'))
        .join(' '),
      english: selectRegionText(source.english, region),
      tokens,
    };
  }
}
