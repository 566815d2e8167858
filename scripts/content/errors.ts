export interface SourceLocation {
  /** Relative to the content directory. */
  file: string;
  /** Such as "word pani, example 2". Empty for the file as a whole. */
  entry: string;
}

export interface ContentError extends SourceLocation {
  cause: string;
}

export type ReportError = (location: SourceLocation, cause: string) => void;

export function formatError({ file, entry, cause }: ContentError): string {
  return [file, entry, cause].filter(Boolean).join(': ');
}

export function nestLocation(parent: SourceLocation, entry: string): SourceLocation {
  return { file: parent.file, entry: parent.entry ? `${parent.entry}, ${entry}` : entry };
}

/** Checks run once for each region, so identical errors are merged. */
export function createErrorCollector() {
  const errorsByLine = new Map<string, ContentError>();
  const reportError: ReportError = ({ file, entry }, cause) => {
    const error = { file, entry, cause };
    errorsByLine.set(formatError(error), error);
  };
  const listErrors = () => [...errorsByLine.values()].sort((a, b) => a.file.localeCompare(b.file));
  return { reportError, listErrors };
}

export function printErrors(errors: ContentError[]): void {
  console.error(errors.map(formatError).join('\n'));
  console.error(`${errors.length} content ${errors.length === 1 ? 'error' : 'errors'}`);
}
