import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { runReactNative, type Platform } from './toolchain';

const lockfileSchema = v.object({
  packages: v.record(v.string(), v.object({ dev: v.optional(v.boolean()) })),
});

const platformConfigSchema = v.nullish(v.object({}));
const cliConfigSchema = v.object({
  dependencies: v.record(
    v.string(),
    v.object({
      root: v.string(),
      platforms: v.object({ android: platformConfigSchema, ios: platformConfigSchema }),
    }),
  ),
});

function listFileNames(directory: string): string[] {
  return existsSync(directory) ? readdirSync(directory) : [];
}

function hasNativeCode(packageDirectory: string, platform: Platform): boolean {
  return platform === 'android'
    ? listFileNames(`${packageDirectory}/android`).some(name => name.startsWith('build.gradle'))
    : listFileNames(packageDirectory).some(name => name.endsWith('.podspec'));
}

/** Includes transitive dependencies, which Metro bundles but autolinking does not visit. */
function findNativePackages(platform: Platform): string[] {
  const lockfile = v.parse(lockfileSchema, JSON.parse(readFileSync('package-lock.json', 'utf8')));
  return Object.entries(lockfile.packages)
    .filter(([directory, entry]) => directory.startsWith('node_modules/') && !entry.dev)
    .map(([directory]) => directory)
    .filter(directory => directory !== 'node_modules/react-native')
    .filter(directory => hasNativeCode(directory, platform));
}

/** Requires every production package with native code to be autolinked. */
export function checkAutolinking(platform: Platform): string {
  const config = v.parse(cliConfigSchema, JSON.parse(runReactNative(['config'])));
  const linkedDirectories = Object.values(config.dependencies)
    .filter(dependency => dependency.platforms[platform])
    .map(dependency => dependency.root);
  const unlinkedDirectories = findNativePackages(platform).filter(
    directory => !linkedDirectories.includes(path.resolve(directory)),
  );
  assert(unlinkedDirectories.length === 0, `Not autolinked: ${unlinkedDirectories.join(', ')}`);
  return `${linkedDirectories.length} packages`;
}
