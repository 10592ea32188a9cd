import type { InvariantFactory } from '../simulation';
import { createAlarmEndInvariant } from './alarmEnd';
import { createEventPerTriggerInvariant } from './eventPerTrigger';
import { createEventRetentionInvariant } from './eventRetention';
import { createGuardedDataInvariant } from './guardedData';
import { createIdleInvariant } from './idle';
import { createLossWarningInvariant } from './lossWarning';
import { createNoProgrammingErrorInvariant } from './noProgrammingError';
import { createNotificationTruthInvariant } from './notificationTruth';
import { createPhotoCaptureInvariant } from './photoCapture';
import { createPhotoRetentionInvariant } from './photoRetention';
import { createPinLockoutInvariant } from './pinLockout';
import { createPinSecrecyInvariant } from './pinSecrecy';
import { createSingleSoundInvariant } from './singleSound';
import { createSoundStartInvariant } from './soundStart';
import { createTurnOffInvariant } from './turnOff';

export const INVARIANT_FACTORIES: InvariantFactory[] = [
  createAlarmEndInvariant,
  createEventPerTriggerInvariant,
  createEventRetentionInvariant,
  createGuardedDataInvariant,
  createIdleInvariant,
  createLossWarningInvariant,
  createNoProgrammingErrorInvariant,
  createNotificationTruthInvariant,
  createPhotoCaptureInvariant,
  createPhotoRetentionInvariant,
  createPinLockoutInvariant,
  createPinSecrecyInvariant,
  createSingleSoundInvariant,
  createSoundStartInvariant,
  createTurnOffInvariant,
];
