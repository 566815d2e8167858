import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright launch options for the Chromium in CHROMIUM_PATH or on PATH. */
export function getChromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return { executablePath };
}
