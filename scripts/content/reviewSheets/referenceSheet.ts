import type { FamilyTerm, Letter, Pack, Phrase, VerbTable } from '../../../src/domain/pack';
import { type Html, html } from './html';
import type { PackIndex } from './packIndex';
import { renderPage } from './page';
import { renderNote, renderRows, renderText } from './textRows';

function renderPhrase(index: PackIndex, phrase: Phrase): Html {
  return html`${renderRows(index, 'Phrase', phrase)}
  ${phrase.note && renderNote('Note:', phrase.note)}`;
}

function renderFamilyTerm(index: PackIndex, { relation, hindu, muslim, note }: FamilyTerm): Html {
  return html`<h3>${relation}</h3>
    ${renderRows(index, 'Hindu', { ...hindu, english: `Addressed as ${hindu.pronoun}` })}
    ${renderRows(index, 'Muslim', { ...muslim, english: `Addressed as ${muslim.pronoun}` })}
    ${renderNote('Note:', note)}`;
}

function renderLetter(index: PackIndex, { glyph, sound, audioFile, hint, wordId }: Letter): Html {
  const word = index.getWord(wordId);
  const english = `${hint} As in ${word.script} (${word.english}).`;
  return renderRows(index, 'Letter', { script: glyph, romanization: sound, audioFile, english });
}

function renderVerbTable({ id, tenses }: VerbTable): Html {
  const rows = tenses.flatMap(({ tense, rows: tenseRows }) => {
    const tenseName = tense.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
    return tenseRows.map(
      ({ person, affirmative, alternative, negative }) =>
        html`<tr>
          <td>${tenseName}</td>
          <td><i>${person}</i></td>
          <td>${renderText(affirmative)} ${alternative ? renderText(alternative) : ''}</td>
          <td>${renderText(negative)}</td>
        </tr>`,
    );
  });
  return html`<h3>${id}</h3>
    <table>
      <thead>
        <tr>
          <th>Tense</th>
          <th>Person</th>
          <th>Affirmative</th>
          <th>Negative</th>
        </tr>
      </thead>
      ${rows}
    </table>`;
}

export function renderReferenceSheet(pack: Pack, index: PackIndex): Html {
  const phraseSections = pack.phraseCategories.map(
    category =>
      html`<h2>Phrasebook: ${category.title}</h2>
        ${pack.phrases.filter(phrase => phrase.categoryId === category.id).map(phrase => renderPhrase(index, phrase))}`,
  );
  return renderPage(
    'Reference sections',
    html`${phraseSections}
      <h2>Family terms</h2>
      ${pack.familyTerms.map(term => renderFamilyTerm(index, term))}
      <h2>Alphabet</h2>
      ${pack.letters.map(letter => renderLetter(index, letter))}
      <h2>Verb tables</h2>
      ${pack.verbTables.map(renderVerbTable)}`,
  );
}
