import assert from 'node:assert/strict';
import * as v from 'valibot';
import { runJest, type Platform } from './toolchain';

const resultSchema = v.object({ numPassedTests: v.number() });

/** Runs the bundle that checkBundle has built, without a screen. */
export function checkHeadlessRun(platform: Platform): string {
  const output = runJest([
    '--json',
    '--testMatch=**/releaseBundle.check.ts',
    `--testNamePattern=^${platform} `,
  ]);
  const { numPassedTests } = v.parse(resultSchema, JSON.parse(output));
  assert(numPassedTests > 0, `No test name starts with ${platform}`);
  return `${numPassedTests} tests`;
}
