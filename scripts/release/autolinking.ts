import * as v from 'valibot';

import { PROJECT_ROOT, runCli } from './commands';

const AndroidModulesSchema = v.object({
  modules: v.array(
    v.object({
      projects: v.optional(
        v.array(
          v.object({
            sourceDir: v.string(),
            modules: v.array(v.object({ classifier: v.string() })),
          }),
        ),
        [],
      ),
    }),
  ),
});

const AppleModulesSchema = v.object({
  modules: v.array(
    v.object({
      pods: v.array(v.object({ podspecDir: v.string() })),
      modules: v.array(v.object({ class: v.string() })),
    }),
  ),
});

const ReactNativeConfigSchema = v.object({
  dependencies: v.record(
    v.string(),
    v.object({
      root: v.string(),
      platforms: v.object({ android: v.nullish(v.object({ sourceDir: v.string() })) }),
    }),
  ),
});

export type LinkedLibraries = { directories: string[]; moduleClasses: string[] };

function runAutolinking(command: string, platform: string): unknown {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runCli('expo-modules-autolinking', args, PROJECT_ROOT));
}

export function resolveAndroidLibraries(): LinkedLibraries {
  const { modules } = v.parse(AndroidModulesSchema, runAutolinking('resolve', 'android'));
  const { dependencies } = v.parse(
    ReactNativeConfigSchema,
    runAutolinking('react-native-config', 'android'),
  );
  const projects = modules.flatMap(linkedModule => linkedModule.projects);
  return {
    directories: [
      ...projects.map(project => project.sourceDir),
      ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
    ],
    moduleClasses: projects.flatMap(project => project.modules.map(({ classifier }) => classifier)),
  };
}

export function resolveIosLibraries(): LinkedLibraries {
  const { modules } = v.parse(AppleModulesSchema, runAutolinking('resolve', 'apple'));
  const { dependencies } = v.parse(
    ReactNativeConfigSchema,
    runAutolinking('react-native-config', 'ios'),
  );
  return {
    directories: [
      ...modules.flatMap(({ pods }) => pods.map(pod => pod.podspecDir)),
      ...Object.values(dependencies).map(({ root }) => root),
    ],
    moduleClasses: modules.flatMap(linkedModule => linkedModule.modules.map(entry => entry.class)),
  };
}

export function checkModuleIsLinked(libraries: LinkedLibraries, moduleClass: string): string[] {
  return libraries.moduleClasses.includes(moduleClass)
    ? []
    : [`Autolinking does not resolve ${moduleClass}`];
}
