import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const SOUND_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/sounds');
export const VOICE_DIRECTORY = path.join(__dirname, 'voices');

export interface AudioPaths {
  audioDirectory: string;
  recordingDirectory: string;
  clipMapPath: string;
}

export const PROJECT_AUDIO_PATHS: AudioPaths = {
  audioDirectory: path.join(PROJECT_DIRECTORY, 'assets/audio'),
  recordingDirectory: path.join(CONTENT_DIRECTORY, 'recordings'),
  clipMapPath: path.join(PROJECT_DIRECTORY, 'src/content/generated/clipMap.ts'),
};
