import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns the absolute path of each file under `directory` whose name ends with `suffix`. */
export function findFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(relativePath => relativePath.endsWith(suffix))
    .map(relativePath => path.join(directory, relativePath));
}
