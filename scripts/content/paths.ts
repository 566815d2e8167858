import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

export const CONTENT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'content');
export const GENERATED_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'src/content/generated');
export const EXPORT_FILE = path.join(REPOSITORY_DIRECTORY, 'dist/content-pack.json');
