import { mkdirSync, rmSync } from 'node:fs';
import { checkAutolinking } from './checkAutolinking';
import { checkBundle } from './checkBundle';
import { checkCodegen } from './checkCodegen';
import { checkHeadlessRun } from './checkHeadlessRun';
import { getOutputDirectory, OUTPUT_ROOT } from './outputPaths';
import { PLATFORMS, type Platform } from './toolchain';

/** Returns a one-line summary, or throws. */
type Check = (platform: Platform, outputDirectory: string) => string;

const CHECKS: Record<string, Check> = {
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  bundle: checkBundle,
  'headless run': checkHeadlessRun,
};

rmSync(OUTPUT_ROOT, { recursive: true, force: true });

for (const [checkName, runCheck] of Object.entries(CHECKS)) {
  for (const platform of PLATFORMS) {
    const outputDirectory = getOutputDirectory(platform);
    mkdirSync(outputDirectory, { recursive: true });
    try {
      console.log(`PASS ${platform} ${checkName}: ${runCheck(platform, outputDirectory)}`);
    } catch (error) {
      console.error(`FAIL ${platform} ${checkName}: ${String(error)}`);
      process.exitCode = 1;
    }
  }
}
