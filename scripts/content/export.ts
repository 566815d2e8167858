import fs from 'node:fs';
import path from 'node:path';

import { compileRelease } from './compileRelease';
import { printErrors } from './errors';
import { EXPORT_FILE } from './paths';

const { pack, errors } = compileRelease();
if (errors.length > 0) {
  printErrors(errors);
  process.exitCode = 1;
} else {
  fs.mkdirSync(path.dirname(EXPORT_FILE), { recursive: true });
  fs.writeFileSync(EXPORT_FILE, JSON.stringify(pack));
  console.log(`Wrote ${path.relative(process.cwd(), EXPORT_FILE)}, version ${pack.version}`);
}
