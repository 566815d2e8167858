/** The parts that every sheet shares: Bengali text, notes and rows with a recording name. */
import type { BengaliString, Region, SpokenText } from '../../../src/domain/pack';
import { type Html, html } from './html';
import type { PackIndex } from './packIndex';

const REGION_NAMES: Record<Region, string> = {
  bangladesh: 'Bangladesh',
  westBengal: 'West Bengal',
};

interface RowText extends SpokenText {
  english?: string;
  tokenIds?: string[];
}

interface Regional {
  regionalVariant?: { region: Region };
}

/** Returns the fields of each region. `regionName` is empty when both regions share them. */
export function listRegionalForms<Entry extends Regional>(
  entry: Entry,
): { regionName: string; form: Entry | NonNullable<Entry['regionalVariant']> }[] {
  const variant = entry.regionalVariant;
  if (!variant) return [{ regionName: '', form: entry }];
  const baseRegion = variant.region === 'westBengal' ? 'bangladesh' : 'westBengal';
  return [
    { regionName: REGION_NAMES[baseRegion], form: entry },
    { regionName: REGION_NAMES[variant.region], form: variant },
  ];
}

export function renderText({ script, romanization }: BengaliString): Html {
  return html`<span lang="bn">${script}</span> <i>${romanization}</i>`;
}

export function renderTextList(texts: BengaliString[]): Html {
  return html`${texts.map((text, index) => [index > 0 && ' · ', renderText(text)])}`;
}

/** Sets the `*romanized Bengali*` of a note or tip in italics. */
export function renderNote(label: string, note: string): Html {
  const parts = note
    .split('*')
    .map((part, index) => (index % 2 === 1 ? html`<i>${part}</i>` : part));
  return html`<p><b>${label}</b> ${parts}</p>`;
}

/** Lists what the app shows for each token beyond its dictionary word. */
function formatGlosses(index: PackIndex, tokenIds: string[]): string {
  return tokenIds
    .map(index.getToken)
    .filter(token => token.english ?? token.inflection)
    .map(
      token =>
        `${token.romanization}: ${[token.english, token.inflection].filter(Boolean).join(', ')}`,
    )
    .join('; ');
}

/** Renders one row for each region of `entry`. */
export function renderRows(
  index: PackIndex,
  label: string,
  entry: RowText & { regionalVariant?: RowText & { region: Region } },
): Html {
  const rows = listRegionalForms(entry).map(({ regionName, form }) => {
    const clip = index.getClip(form.audioFile);
    return html`<div class="row">
      <div>${label}<small>${regionName}</small></div>
      <div><span lang="bn">${form.script}</span><br /><i>${form.romanization}</i></div>
      <div>
        ${form.english ?? entry.english}<small>${formatGlosses(index, form.tokenIds ?? [])}</small>
      </div>
      <div><code>${clip.name}</code><small>${clip.voice} voice</small></div>
    </div>`;
  });
  return html`${rows}`;
}
