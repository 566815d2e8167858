import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './androidProject';
import { checkModuleIsLinked, resolveAndroidLibraries, resolveIosLibraries } from './autolinking';
import { PROJECT_ROOT, reportProblems, runCli } from './commands';
import { checkIosProject } from './iosProject';
import { checkNativeSyntax } from './nativeSyntax';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets/images', 'modules', 'plugins'];
const BILLING_MODULE_DIRECTORY = path.join(PROJECT_ROOT, 'modules/store-billing');

// Prebuild writes ios/ and android/ and may edit package.json, so it runs on a copy.
function prebuildProject(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runCli('expo', ['prebuild', '--no-install'], outputDirectory);
}

async function checkRelease(): Promise<void> {
  const androidLibraries = resolveAndroidLibraries();
  const iosLibraries = resolveIosLibraries();
  reportProblems('Billing module autolinking', [
    ...checkModuleIsLinked(androidLibraries, 'app.ektu.storebilling.StoreBillingModule'),
    ...checkModuleIsLinked(iosLibraries, 'StoreBillingModule'),
  ]);
  reportProblems('Swift syntax', checkNativeSyntax('swift', BILLING_MODULE_DIRECTORY));
  reportProblems(
    'Kotlin syntax',
    checkNativeSyntax('kotlin', path.join(BILLING_MODULE_DIRECTORY, 'android/src')),
  );

  const prebuildDirectory = mkdtempSync(path.join(tmpdir(), 'ektu-prebuild-'));
  try {
    prebuildProject(prebuildDirectory);
    reportProblems(
      'Android project',
      await checkAndroidProject(prebuildDirectory, androidLibraries.directories),
    );
    reportProblems('iOS project', checkIosProject(prebuildDirectory, iosLibraries.directories));
  } finally {
    rmSync(prebuildDirectory, { recursive: true, force: true });
  }
}

checkRelease().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
