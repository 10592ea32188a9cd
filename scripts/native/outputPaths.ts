import path from 'node:path';
import type { Platform } from './toolchain';

export const OUTPUT_ROOT = 'build/native';

export function getOutputDirectory(platform: Platform): string {
  return path.join(OUTPUT_ROOT, platform);
}

export function getBundlePath(platform: Platform): string {
  return path.join(getOutputDirectory(platform), 'index.bundle');
}
