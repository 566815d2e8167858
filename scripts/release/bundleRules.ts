const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_BUNDLE_BYTES = 50 * BYTES_PER_MEGABYTE;

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|e2e)\/|(^|\/)(__tests__|__mocks__)\/|\.(test|spec|fake)\.[jt]sx?$/;

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

/** `sources` are a source map's paths, which Expo writes relative to the project root. */
export function checkBundleSources(sources: string[]): string[] {
  return sources
    .filter(source => !source.includes('node_modules/') && DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map(source => `Development file ${source} is in the production bundle`);
}

export function checkBundleSize(byteCount: number): string[] {
  if (byteCount <= MAX_BUNDLE_BYTES) return [];
  return [
    `Bytecode plus assets is ${formatMegabytes(byteCount)}; the limit is ${formatMegabytes(MAX_BUNDLE_BYTES)}`,
  ];
}
