import fs from 'node:fs';
import path from 'node:path';

/** Leaves an unchanged file untouched, so that Metro and Jest keep their caches. */
export function writeIfChanged(file: string, text: string): void {
  if (fs.existsSync(file) && fs.readFileSync(file, 'utf8') === text) return;
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, text);
}
