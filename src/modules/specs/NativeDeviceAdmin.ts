import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type QueuedUnlockAttempt = { isSuccessful: boolean; epochMs: number };

export interface Spec extends TurboModule {
  hasScreenLock(): Promise<boolean>;
  isAdminActive(): Promise<boolean>;
  /** Opens the system prompt. Resolves with whether the admin is active when it closes. */
  requestAdmin(): Promise<boolean>;
  revokeAdmin(): Promise<void>;
  /** Returns the stored queue, oldest first, and empties it. */
  drainUnlockAttempts(): Promise<QueuedUnlockAttempt[]>;
  readonly onUnlockAttemptQueued: CodegenTypes.EventEmitter<void>;
  readonly onAdminChanged: CodegenTypes.EventEmitter<void>;
}

/** Android only: null on iOS. */
export default TurboModuleRegistry.get<Spec>('LapwingDeviceAdmin');
