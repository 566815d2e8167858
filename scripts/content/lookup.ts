import { parseArgs } from 'node:util';

import { createContext } from './context';
import { createErrorCollector } from './errors';
import { describeQuery, describeTaught } from './lexicon/describeLexicon';
import { CONTENT_DIRECTORY } from './paths';

const { values, positionals } = parseArgs({
  options: { taught: { type: 'string' } },
  allowPositionals: true,
});
// Source errors are left to content:build; a lookup works on an unfinished course.
const context = createContext(CONTENT_DIRECTORY, createErrorCollector().reportError);
const lesson = context.source.lessons.find(({ id }) => id === values.taught);

if (values.taught && !lesson) {
  console.error(`Unknown lesson id "${values.taught}"`);
  process.exitCode = 1;
} else if (!lesson && positionals.length === 0) {
  console.error('Usage: content:lookup -- [--taught <lesson id>] [<form or word id> ...]');
  process.exitCode = 1;
} else {
  const lines = [
    ...(lesson ? describeTaught(lesson.index, context) : []),
    ...positionals.flatMap(query => describeQuery(query.normalize('NFC'), context)),
  ];
  console.log(lines.join('\n'));
}
