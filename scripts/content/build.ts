import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { writeLicenses } from '../release/writeLicenses';
import { compileCourse } from './compileCourse';
import { compileRelease } from './compileRelease';
import { type ContentError, printErrors } from './errors';
import { CONTENT_DIRECTORY } from './paths';
import { writeBundledPack } from './writeBundledPack';

function checkPaths(pathArguments: string[]): ContentError[] {
  const prefixes = pathArguments.map(argument => argument.replace(/^(\.\/)?content\//, ''));
  const files = fs
    .readdirSync(CONTENT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map(file => file.replaceAll(path.sep, '/'));
  const errors = compileCourse(CONTENT_DIRECTORY).errors;
  const prefixErrors = prefixes.flatMap(prefix => {
    const matches = errors.filter(error => error.file.startsWith(prefix));
    if (matches.length > 0 || files.some(file => file.startsWith(prefix))) return matches;
    return { file: prefix, entry: '', cause: 'No content file matches this --only prefix' };
  });
  if (prefixErrors.length === 0) console.log(`No errors in ${prefixes.join(', ')}`);
  return [...new Set(prefixErrors)];
}

function buildPack(): ContentError[] {
  const { pack, clips, errors } = compileRelease();
  if (errors.length > 0) return errors;
  writeBundledPack(pack, clips);
  writeLicenses();
  console.log(
    `Built ${pack.lessons.length} lessons, ${pack.words.length} words, ${pack.exercises.length} exercises and ${clips.length} clips`,
  );
  return [];
}

const { values } = parseArgs({ options: { only: { type: 'string', multiple: true } } });
const errors = values.only ? checkPaths(values.only) : buildPack();
if (errors.length > 0) {
  printErrors(errors);
  process.exitCode = 1;
}
