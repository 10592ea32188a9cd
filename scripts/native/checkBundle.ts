import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { getBundlePath } from './outputPaths';
import { runHermesCompiler, runReactNative, type Platform } from './toolchain';

const DEVELOPMENT_SOURCE_PATTERN =
  /^(bench|dev|e2e|scripts|test)\/|node_modules\/react-native-web\//;
/** Only the Babel plugin assigns a numeric hash; the untransformed libraries just read it. */
const TRANSFORMED_WORKLET_PATTERN = /\.__workletHash = \d+/g;

const sourceMapSchema = v.object({ sources: v.array(v.string()) });

function readSourcePaths(sourceMapPath: string): string[] {
  const { sources } = v.parse(sourceMapSchema, JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  return sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
}

/** Builds the release bundle with the options that Gradle and Xcode use. */
export function checkBundle(platform: Platform, outputDirectory: string): string {
  const bundlePath = getBundlePath(platform);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const sourcePaths = readSourcePaths(sourceMapPath);
  const developmentPaths = sourcePaths.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(
    developmentPaths.length === 0,
    `${bundlePath} contains development code: ${developmentPaths.join(', ')}`,
  );

  const worklets = readFileSync(bundlePath, 'utf8').match(TRANSFORMED_WORKLET_PATTERN);
  assert(worklets, `${bundlePath} was built without react-native-worklets/plugin`);

  runHermesCompiler(['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const sizeKib = Math.round(statSync(bytecodePath).size / 1024);
  return `${sourcePaths.length} modules, ${worklets.length} worklets, ${sizeKib} KiB of bytecode`;
}
