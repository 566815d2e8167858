/** `npm run content:review-sheet`: writes printable sheets for checking and recording the course. */
import fs from 'node:fs';
import path from 'node:path';

import { compileCourse } from './compileCourse';
import { CONTENT_DIRECTORY } from './paths';
import { buildReviewSheets } from './reviewSheets/buildReviewSheets';
import { FONT_FILE } from './reviewSheets/page';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../dist/review-sheets');

const { pack, clips, errors } = compileCourse(CONTENT_DIRECTORY);
if (errors.length > 0) {
  console.error(`The course has ${errors.length} errors. Run \`npm run content:build\`.`);
  process.exit(1);
}

const sheets = buildReviewSheets(pack, clips);
fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
fs.copyFileSync(
  require.resolve(`@expo-google-fonts/noto-serif-bengali/400Regular/${FONT_FILE}`),
  path.join(OUTPUT_DIRECTORY, FONT_FILE),
);
for (const { fileName, source } of sheets) {
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), source);
}
console.log(`Wrote ${sheets.length} sheets to ${path.relative(process.cwd(), OUTPUT_DIRECTORY)}.`);
