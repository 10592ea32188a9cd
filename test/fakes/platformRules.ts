// What Android and iOS allow a process to do, as their developer documentation describes it.
import type { PhoneState, ProcessOutputs } from './phoneState';

/** False if iOS suspends the process, or Android lets the CPU sleep. */
export function canKeepRunning(phone: PhoneState, outputs: ProcessOutputs): boolean {
  const isAudioActive =
    outputs.isSilentAudioPlaying || outputs.isRecording || outputs.playbacks.length > 0;
  if (phone.platform === 'ios') {
    // A call interrupts the audio session.
    return phone.isForeground || (isAudioActive && !phone.isInCall);
  }
  // Android's audio server holds a wake lock of its own.
  return phone.isScreenOn || outputs.isWakeLockHeld || isAudioActive;
}

/** Android delivers no sensor events to a background app that has no foreground service. */
export function canReadAccelerometer(phone: PhoneState, outputs: ProcessOutputs): boolean {
  return phone.platform === 'ios' || canReadProximity(phone, outputs);
}

export function canReadProximity(phone: PhoneState, outputs: ProcessOutputs): boolean {
  return phone.isForeground || outputs.foregroundService !== null;
}

/** Android keeps such a recording open and fills it with zeros. */
export function isMicrophoneSilenced(phone: PhoneState, outputs: ProcessOutputs): boolean {
  const hasAccess = phone.isForeground || outputs.foregroundService?.hasMicrophone === true;
  return phone.platform === 'android' && (phone.isInCall || !hasAccess);
}

export function canOpenCamera(phone: PhoneState, outputs: ProcessOutputs): boolean {
  const hasAccess = phone.isForeground || outputs.foregroundService?.hasCamera === true;
  return phone.permissions.camera === 'granted' && hasAccess;
}

/** Android demotes, and refuses to start, the service of a restricted app in the background. */
export function isServiceRestricted(phone: PhoneState): boolean {
  return (
    phone.isServiceRefused || (!phone.isForeground && phone.permissions.background !== 'granted')
  );
}

/** A playback holds iOS's media volume at its own, unless the system ignores that. */
export function getMediaVolumePercent(phone: PhoneState, { playbacks }: ProcessOutputs): number {
  const isHeld = playbacks.length > 0 && !phone.isMediaVolumeFixed;
  return isHeld ? playbacks[0].volumePercent : phone.mediaVolumePercent;
}

export function getAudibleVolumePercent(phone: PhoneState, outputs: ProcessOutputs): number {
  const requestedPercent = outputs.playbacks[0]?.volumePercent ?? 0;
  if (phone.platform === 'ios') {
    return Math.min(requestedPercent, getMediaVolumePercent(phone, outputs));
  }
  return phone.permissions.doNotDisturb === 'granted' ? requestedPercent : 0;
}
