import path from 'node:path';

import { CONTENT_DIRECTORY, GENERATED_DIRECTORY } from '../content/paths';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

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
  clipMapPath: path.join(GENERATED_DIRECTORY, 'clipMap.ts'),
};
