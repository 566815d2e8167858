import { findClipErrors } from '../audio/clips';
import { compileCourse, type CompiledCourse } from './compileCourse';
import { CONTENT_DIRECTORY } from './paths';

/** Compiles the repository's course and, once the source is valid, checks its clip files. */
export function compileRelease(): CompiledCourse {
  const course = compileCourse(CONTENT_DIRECTORY);
  if (course.errors.length > 0) return course;
  const errors = findClipErrors(course.clips).map(cause => ({
    file: 'assets/audio',
    entry: '',
    cause,
  }));
  return { ...course, errors };
}
