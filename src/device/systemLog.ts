import type { Source } from './source';

export interface SystemLog {
  /** Writes to logcat or the unified log, in release builds too. */
  writeError(message: string): void;
  /** While it has a subscriber, an uncaught JavaScript error does not end the process. */
  uncaughtErrors: Source<unknown>;
}
