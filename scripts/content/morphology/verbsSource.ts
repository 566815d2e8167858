import * as v from 'valibot';

import { createText } from './affix';
import { FINITE_CATEGORIES, PERSON_SLOTS, STEM_NAMES } from './paradigm';

/** "গেল gêlo" */
const FormSchema = v.pipe(
  v.string(),
  v.regex(
    /^[\u0980-\u09FF]+ [^\s\u0980-\u09FF]+$/,
    issue => `Expected "<script> <romanization>" but received ${issue.received}`,
  ),
  v.transform(form => {
    const [script = '', romanization = ''] = form.split(' ');
    return createText(script, romanization);
  }),
);

/** One form, or a list of variants. */
const VariantsSchema = v.pipe(
  v.union([v.string(), v.array(v.string())]),
  v.transform(variants => [variants].flat()),
  v.array(FormSchema),
);

const FormsSchema = v.record(
  v.picklist(FINITE_CATEGORIES),
  v.record(v.picklist(PERSON_SLOTS), VariantsSchema),
);

const IrregularVerbSchema = v.strictObject({
  verb: FormSchema,
  prefix: v.optional(FormSchema),
  stems: v.optional(v.record(v.picklist(STEM_NAMES), VariantsSchema)),
  participle: v.optional(VariantsSchema),
  forms: v.optional(FormsSchema),
});

const DefectiveVerbSchema = v.strictObject({
  verb: FormSchema,
  /** The forms are themselves negative, so the table adds no না. */
  isNegative: v.optional(v.boolean(), false),
  presentNegative: v.optional(FormSchema),
  forms: FormsSchema,
});

const VerbsSourceSchema = v.strictObject({
  irregular: v.array(IrregularVerbSchema),
  defective: v.array(DefectiveVerbSchema),
  omittedSpellings: v.array(v.pipe(v.string(), v.normalize('NFC'))),
});

export type DefectiveVerb = v.InferOutput<typeof DefectiveVerbSchema>;
export type VerbsSource = v.InferOutput<typeof VerbsSourceSchema>;

export function parseVerbsSource(source: unknown): VerbsSource {
  const result = v.safeParse(VerbsSourceSchema, source);
  if (!result.success)
    throw new Error(`Invalid content/verbs.yaml:\n${v.summarize(result.issues)}`);
  return result.output;
}
