import { execFile } from 'node:child_process';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Resolves with the standard output of `program`. */
export function runProgram(program: string, args: string[], cwd?: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    execFile(
      program,
      args,
      { cwd, encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES },
      (error, stdout, stderr) => {
        if (!error) resolve(stdout);
        else if (error.code === 'ENOENT')
          reject(new Error(`${program} is not on PATH. See docs/audio.md.`));
        else reject(new Error(`${program} failed: ${stderr.toString().trim() || error.message}`));
      },
    );
  });
}
