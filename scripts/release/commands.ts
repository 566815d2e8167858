import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs an installed CLI offline and returns its stdout. Throws on a non-zero exit code. */
export function runCli(name: string, args: string[], workingDirectory: string): string {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', name), args, {
    cwd: workingDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export function reportProblems(checkName: string, problems: string[]): void {
  for (const problem of problems) console.error(`  ${problem}`);
  console.log(`${checkName}: ${problems.length === 0 ? 'passed' : 'FAILED'}`);
  if (problems.length > 0) process.exitCode = 1;
}
