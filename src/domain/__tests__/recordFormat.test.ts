import { NewerFormatError, parseRecord, RECORD_NAMES, serializeRecord } from '../recordFormat';
import { DEFAULT_RECORDS } from '../records';

const ROW = { date: '2027-01-13', secondsPracticed: 70, lessonsCompleted: 1 };

const createStoredText = (data: unknown) => JSON.stringify({ version: 1, data });

test('a table is stored as a versioned array of rows', () => {
  expect(serializeRecord('dailyActivity', { [ROW.date]: ROW })).toBe(
    '{"version":1,"data":[{"date":"2027-01-13","secondsPracticed":70,"lessonsCompleted":1}]}',
  );
});

test.each(RECORD_NAMES)('the default of %s is read back as valid', name => {
  expect(parseRecord(name, serializeRecord(name, DEFAULT_RECORDS[name]))).toEqual({
    data: DEFAULT_RECORDS[name],
    isCorrupt: false,
  });
});

test.each(['', '{"a":', 'null', '[]', '{"version":1}', '{"version":1,"data":{}}'])(
  'the text %j is a corrupt, empty table',
  storedText => {
    expect(parseRecord('wordStats', storedText)).toEqual({ data: {}, isCorrupt: true });
  },
);

test('the valid rows of a corrupt table are kept', () => {
  const rows = [null, ROW, { ...ROW, date: '2027-01-14', secondsPracticed: -1 }];
  expect(parseRecord('dailyActivity', createStoredText(rows))).toEqual({
    data: { '2027-01-13': ROW },
    isCorrupt: true,
  });
});

test('an invalid setting takes its default and the other settings are kept', () => {
  const settings = { ...DEFAULT_RECORDS.settings, onboarded: true, dailyGoalMinutes: 7 };
  expect(parseRecord('settings', createStoredText(settings))).toMatchObject({
    data: { onboarded: true, dailyGoalMinutes: 5 },
    isCorrupt: true,
  });
});

test('a newer version throws, whatever its data', () => {
  expect(() => parseRecord('settings', '{"version":2,"payload":1}')).toThrow(NewerFormatError);
});
