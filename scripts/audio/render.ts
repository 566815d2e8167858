/** `npm run audio:render`: renders missing clips and deletes unused ones. */
import { compileCourse } from '../content/compileCourse';
import { CONTENT_DIRECTORY } from '../content/paths';
import { findClipErrors, writeClipMap } from './clips';
import { PROJECT_AUDIO_PATHS } from './paths';
import { deleteUnusedClips, renderClips } from './renderClips';

function printProgress(renderedCount: number, totalCount: number): void {
  const lineEnd = process.stdout.isTTY && renderedCount < totalCount ? '\r' : '\n';
  process.stdout.write(`Rendering clips: ${renderedCount} of ${totalCount}${lineEnd}`);
}

async function renderCourseAudio(): Promise<void> {
  const { clips, errors } = compileCourse(CONTENT_DIRECTORY);
  const renderedCount = await renderClips(clips, PROJECT_AUDIO_PATHS, printProgress);
  console.log(`Rendered ${renderedCount} clips.`);

  // An entry with an error yields no clip, so its file would be mistaken for an unused one.
  if (errors.length > 0) {
    console.warn(
      `Kept unused clips: the course has ${errors.length} errors. Run \`npm run content:build\`.`,
    );
    return;
  }
  console.log(`Deleted ${deleteUnusedClips(clips, PROJECT_AUDIO_PATHS)} unused clips.`);
  writeClipMap(clips);
  for (const message of findClipErrors(clips)) console.warn(message);
}

renderCourseAudio().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
