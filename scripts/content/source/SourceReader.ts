import fs from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';
import { LineCounter, parseDocument, Scalar, visit } from 'yaml';

import { nestLocation, type ReportError, type SourceLocation } from '../errors';
import { EntryListSchema } from './schemas';
import type { Located } from './types';

const LabelSchema = v.object({
  id: v.optional(v.string()),
  type: v.optional(v.string()),
  script: v.optional(v.string()),
});

/** Names a list item by its id, or else by its 1-based index and its type or script. */
export function describeEntry(kind: string, input: unknown, index: number): string {
  const { id, type, script } = v.is(LabelSchema, input) ? input : v.getDefaults(LabelSchema);
  if (id) return `${kind} ${id}`;
  const detail = type ?? script;
  return detail ? `${kind} ${index + 1} (${detail})` : `${kind} ${index + 1}`;
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const keyPath = issue.path
    ?.map(({ key }) => (typeof key === 'number' ? key + 1 : String(key)))
    .join('.');
  if (issue.path?.at(-1)?.origin === 'key') {
    return `${issue.expected === 'never' ? 'Unknown' : 'Missing'} key "${keyPath}"`;
  }
  return keyPath ? `${keyPath}: ${issue.message}` : issue.message;
}

/** Reads YAML files and validates their entries. It reports errors and returns what is valid. */
export class SourceReader {
  constructor(
    private readonly contentDirectory: string,
    readonly reportError: ReportError,
  ) {}

  hasFile(file: string): boolean {
    return fs.existsSync(path.join(this.contentDirectory, file));
  }

  listDirectory(directory: string): string[] {
    if (!this.hasFile(directory)) return [];
    const names = fs.readdirSync(path.join(this.contentDirectory, directory));
    return names.filter(name => !name.startsWith('.')).sort();
  }

  /** Returns undefined for an absent or empty file. */
  readYaml(file: string): unknown {
    if (!this.hasFile(file)) return undefined;
    // NFC gives য়, ড় and ঢ় one encoding. Pasted text often has U+00A0 in place of a space.
    const text = fs
      .readFileSync(path.join(this.contentDirectory, file), 'utf8')
      .replace(/^\uFEFF/, '')
      .replace(/\r\n?/g, '\n')
      .replaceAll('\u00A0', ' ')
      .normalize('NFC');
    const lineCounter = new LineCounter();
    const document = parseDocument(text, { lineCounter, prettyErrors: false, logLevel: 'error' });
    const reportSyntaxError = (offset: number, cause: string) =>
      this.reportError({ file, entry: `line ${lineCounter.linePos(offset).line}` }, cause);

    document.errors.forEach(error => reportSyntaxError(error.pos[0], error.message));
    visit(document, {
      Alias(_key, alias) {
        reportSyntaxError(alias.range?.[0] ?? 0, 'A value that starts with * must be quoted');
        return new Scalar(alias.source);
      },
    });
    return document.toJS() ?? undefined;
  }

  /** Returns the keys of `input` that are valid under `schema`, an object schema. */
  parseFields<Schema extends v.GenericSchema & { entries: v.ObjectEntries }>(
    schema: Schema,
    input: unknown,
    location: SourceLocation,
  ): Partial<v.InferOutput<Schema>> {
    const issues = this.reportIssues(v.safeParse(schema, input).issues, location);
    const invalidKeys = new Set(issues.map(issue => issue.path?.[0].key));
    const validFields = Object.entries(input ?? {}).filter(
      ([key]) => key in schema.entries && !invalidKeys.has(key),
    );
    return Object.fromEntries(validFields) as Partial<v.InferOutput<Schema>>;
  }

  /** Returns the items of `inputs` that are valid under `schema`. */
  parseList<Schema extends v.GenericSchema>(
    schema: Schema,
    inputs: unknown[] | null | undefined,
    parent: SourceLocation,
    kind: string,
  ): Located<v.InferOutput<Schema>>[] {
    return (inputs ?? []).flatMap((input, index) => {
      const location = nestLocation(parent, describeEntry(kind, input, index));
      const result = v.safeParse(schema, input);
      this.reportIssues(result.issues, location);
      return result.success ? [{ value: result.output, location }] : [];
    });
  }

  /** Reads an optional file whose top level is a list. */
  readList<Schema extends v.GenericSchema>(schema: Schema, file: string, kind: string) {
    const location = { file, entry: '' };
    const result = v.safeParse(EntryListSchema, this.readYaml(file) ?? []);
    this.reportIssues(result.issues, location);
    return this.parseList(schema, result.success ? result.output : [], location, kind);
  }

  private reportIssues(issues: v.BaseIssue<unknown>[] = [], location: SourceLocation) {
    issues.forEach(issue => this.reportError(location, describeIssue(issue)));
    return issues;
  }
}
