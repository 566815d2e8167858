import * as v from 'valibot';

import {
  DailyActivitySchema,
  DEFAULT_RECORDS,
  EntitlementSchema,
  LessonProgressSchema,
  ReviewQuotaSchema,
  SettingsSchema,
  WordStatSchema,
  type Records,
} from './records';

export const FORMAT_VERSION = 1;

export type RecordName = keyof Records;
export const RECORD_NAMES = Object.keys(DEFAULT_RECORDS) as RecordName[];

interface RecoveredData<Data> {
  data: Data;
  isCorrupt: boolean;
}

type DataReader<Data> = (storedData: unknown) => RecoveredData<Data>;

/** A table is stored as an array of rows. Invalid rows are dropped. */
function createTableReader<Row>(
  rowSchema: v.GenericSchema<Row>,
  getKey: (row: Row) => string,
): DataReader<Record<string, Row>> {
  return storedData => {
    const data: Record<string, Row> = {};
    let isCorrupt = !Array.isArray(storedData);
    for (const row of Array.isArray(storedData) ? storedData : []) {
      if (v.is(rowSchema, row)) data[getKey(row)] = row;
      else isCorrupt = true;
    }
    return { data, isCorrupt };
  };
}

/** An invalid field takes its default. */
function createObjectReader<Data extends object>(
  schema: { entries: Record<keyof Data, v.GenericSchema> },
  defaults: Data,
): DataReader<Data> {
  return storedData => {
    const storedFields: Partial<Data> = Object(storedData);
    const fieldNames = Object.keys(defaults) as (keyof Data)[];
    const validNames = fieldNames.filter(name => v.is(schema.entries[name], storedFields[name]));
    const validFields = Object.fromEntries(validNames.map(name => [name, storedFields[name]]));
    return {
      data: { ...defaults, ...validFields },
      isCorrupt: validNames.length < fieldNames.length,
    };
  };
}

const READERS: { [Name in RecordName]: DataReader<Records[Name]> } = {
  lessonProgress: createTableReader(LessonProgressSchema, row => row.lessonId),
  wordStats: createTableReader(WordStatSchema, row => row.wordId),
  dailyActivity: createTableReader(DailyActivitySchema, row => row.date),
  settings: createObjectReader(SettingsSchema, DEFAULT_RECORDS.settings),
  entitlement: createObjectReader(EntitlementSchema, DEFAULT_RECORDS.entitlement),
  reviewQuota: createObjectReader(ReviewQuotaSchema, DEFAULT_RECORDS.reviewQuota),
};

const TABLE_NAMES: RecordName[] = ['lessonProgress', 'wordStats', 'dailyActivity'];

const EnvelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.optional(v.unknown()) }),
);

export class NewerFormatError extends Error {}

/** Keeps whatever is valid in `storedText`. Throws NewerFormatError for a later format. */
export function parseRecord<Name extends RecordName>(
  name: Name,
  storedText: string,
): RecoveredData<Records[Name]> {
  const envelope = v.safeParse(EnvelopeSchema, storedText);
  if (!envelope.success) return { data: DEFAULT_RECORDS[name], isCorrupt: true };

  const { version, data } = envelope.output;
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError(`Record ${name} has version ${version}, above ${FORMAT_VERSION}`);
  }
  return READERS[name](data);
}

export function serializeRecord<Name extends RecordName>(name: Name, data: Records[Name]): string {
  return JSON.stringify({
    version: FORMAT_VERSION,
    data: TABLE_NAMES.includes(name) ? Object.values(data) : data,
  });
}
