import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { checkBundleSize, checkBundleSources, formatMegabytes } from './bundleRules';
import { PROJECT_ROOT, reportProblems, runCli } from './commands';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist/native');

const PlatformFilesSchema = v.object({
  bundle: v.string(),
  assets: v.array(v.object({ path: v.string() })),
});
const MetadataSchema = v.object({
  fileMetadata: v.object({ android: PlatformFilesSchema, ios: PlatformFilesSchema }),
});
const SourceMapSchema = v.object({ sources: v.array(v.string()) });

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function getOutputSize(relativePath: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size;
}

function checkBundle(platform: string, files: v.InferOutput<typeof PlatformFilesSchema>): void {
  const bytecodeBytes = getOutputSize(files.bundle);
  const assetBytes = files.assets.reduce((total, asset) => total + getOutputSize(asset.path), 0);
  console.log(
    `${platform}: bytecode ${formatMegabytes(bytecodeBytes)}, ` +
      `${files.assets.length} assets ${formatMegabytes(assetBytes)}`,
  );

  const { sources } = v.parse(SourceMapSchema, readOutputJson(`${files.bundle}.map`));
  reportProblems(`${platform} bundle`, [
    ...checkBundleSources(sources),
    ...checkBundleSize(bytecodeBytes + assetBytes),
  ]);
}

const platformArgs = ['--platform', 'android', '--platform', 'ios'];
runCli(
  'expo',
  ['export', ...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  PROJECT_ROOT,
);

const { fileMetadata } = v.parse(MetadataSchema, readOutputJson('metadata.json'));
checkBundle('Android', fileMetadata.android);
checkBundle('iOS', fileMetadata.ios);
