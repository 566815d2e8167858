import type { BengaliString, Pack } from '../../../src/domain/pack';
import type { CompileContext } from '../context';
import { listSourceTexts } from './checkTexts';
import { alignTokens } from './romanization';

/** Checks that each spelling has one romanization, unless homographs.yaml declares more. */
export function checkHomographs(pack: Pack, { source, reportError }: CompileContext): void {
  const originsByScript = new Map<string, Map<string, string>>();
  function addText(text: BengaliString, origin: string) {
    for (const { script, romanization } of alignTokens(text)) {
      const origins = originsByScript.get(script) ?? new Map<string, string>();
      if (!origins.has(romanization)) origins.set(romanization, origin);
      originsByScript.set(script, origins);
    }
  }

  listSourceTexts(source).forEach(({ value, location }) => addText(value, location.file));
  pack.tokens.forEach(token => addText(token, `form of ${token.wordId ?? token.english}`));
  for (const table of pack.verbTables) {
    for (const row of table.tenses.flatMap(tense => tense.rows)) {
      addText(row.affirmative, `verb table ${table.id}`);
      if (row.alternative) addText(row.alternative, `verb table ${table.id}`);
      addText(row.negative, `verb table ${table.id}`);
    }
  }

  for (const [script, origins] of originsByScript) {
    if (origins.size === 1) continue;
    const declared = source.homographs.find(({ value }) => value.script === script)?.value;
    if ([...origins.keys()].every(key => declared?.romanizations.includes(key))) continue;
    const uses = [...origins].map(([romanization, origin]) => `${romanization} (${origin})`);
    reportError(
      { file: 'homographs.yaml', entry: script },
      `Undeclared homograph: ${uses.join(', ')}`,
    );
  }
}
