import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import { runReactNative, type Platform } from './toolchain';

const HEADER_PATHS: Record<Platform, string> = {
  android: `android/app/build/generated/source/codegen/jni/${codegenConfig.name}.h`,
  ios: `build/generated/ios/ReactCodegen/${codegenConfig.name}/${codegenConfig.name}.h`,
};

/** Requires bindings for every spec file: codegen skips an unrecognised one without an error. */
export function checkCodegen(platform: Platform, outputDirectory: string): string {
  runReactNative(['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`]);

  const headerPath = path.join(outputDirectory, HEADER_PATHS[platform]);
  const header = readFileSync(headerPath, 'utf8');
  const specNames = readdirSync(codegenConfig.jsSrcsDir)
    .filter(fileName => fileName.endsWith('.ts'))
    .map(fileName => path.basename(fileName, '.ts'));
  const missingNames = specNames.filter(specName => !header.includes(`${specName}SpecJSI`));
  assert(missingNames.length === 0, `${headerPath} has no binding for ${missingNames.join(', ')}`);
  return `${specNames.length} specs`;
}
