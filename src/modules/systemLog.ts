import type { SystemLog } from '../device/systemLog';

interface RejectionTrackerOptions {
  allRejections: boolean;
  onUnhandled(id: number, error: unknown): void;
}

// React Native types this global as an empty object.
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: RejectionTrackerOptions): void;
};

/** Delivers an error that has no caller to `uncaughtErrors`. It never ends the process. */
export function reportError(error: unknown): void {
  ErrorUtils.getGlobalHandler()(error, false);
}

/** React Native tracks unhandled rejections only in debug builds. */
export function trackUnhandledRejections(): void {
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => reportError(error),
  });
}

export const systemLog: SystemLog = {
  // eslint-disable-next-line no-console -- React Native forwards the console to the system log.
  writeError: message => console.error(message),
  uncaughtErrors: {
    subscribe(listener) {
      const previousHandler = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error: unknown) => listener(error));
      return () => ErrorUtils.setGlobalHandler(previousHandler);
    },
  },
};
