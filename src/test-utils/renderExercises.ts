import type { Exercise, Pack } from '../domain/pack';
import { pressButton } from './actions';
import { replaceExercises } from './courseFixtures';
import { createFakeServices, type AppOptions, type FakeServices } from './fakeServices';
import { launchApp } from './renderApp';

interface ExerciseOptions extends Omit<AppOptions, 'pack'> {
  packOverrides?: Partial<Pack>;
  /** Changes the fakes before the launch. */
  configureServices?: (services: FakeServices) => void;
}

/** Launches the app with a lesson 1.1 made of `exercises`, and opens the first of them. */
export async function renderExercises(
  exercises: Pick<Exercise, 'id'>[],
  { packOverrides, configureServices, ...options }: ExerciseOptions = {},
): Promise<FakeServices> {
  const pack = { ...replaceExercises(exercises).pack, ...packOverrides };
  const services = await createFakeServices({ ...options, pack });
  configureServices?.(services);
  await launchApp(services);
  // The first Start is on the Learn tab, the second on the lesson's introduction.
  await pressButton('Start');
  await pressButton('Start');
  return services;
}
