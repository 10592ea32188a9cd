import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns stdout. Throws if the exit code is not 0. */
function runCommand(executablePath: string, args: string[]): string {
  return execFileSync(executablePath, args, { encoding: 'utf8', stdio: 'pipe' });
}

export function runReactNative(args: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}

export function runJest(args: string[]): string {
  return runCommand(process.execPath, ['node_modules/jest/bin/jest.js', ...args]);
}

export function runHermesCompiler(args: string[]): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  runCommand(path.resolve('node_modules/hermes-compiler/hermesc', hermescPath), args);
}
