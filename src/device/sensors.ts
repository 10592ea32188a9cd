import type { Source } from './source';

export const ACCELEROMETER_INTERVAL_MS = 10;
export const MICROPHONE_SAMPLE_RATE_HZ = 16_000;

/** Acceleration in m/s², gravity included. */
export interface AccelerometerSample {
  /** Monotonic, with an arbitrary origin. */
  timeMs: number;
  x: number;
  y: number;
  z: number;
}

export interface ProximityReading {
  isNear: boolean;
}

export interface PowerReading {
  /** True while a charger is connected, also when charging is paused or complete. */
  isPluggedIn: boolean;
  isFull: boolean;
  levelPercent: number;
}

export interface HeadsetReading {
  /** Wired headsets only. */
  isPluggedIn: boolean;
}

export interface WifiReading {
  isConnected: boolean;
  /** Null when disconnected or unreadable. */
  ssid: string | null;
}

export interface UnlockAttempt {
  /** True for any unlock: code, fingerprint or face. */
  isSuccessful: boolean;
  epochMs: number;
}

/**
 * Subscribing opens the hardware and unsubscribing closes it. Each sensor has at most one
 * subscriber at a time. A sensor that fails stops emitting; the subscriber detects that and
 * subscribes again, possibly in the same tick.
 */
export interface Sensors {
  accelerometer: Source<AccelerometerSample>;
  /** Mono 16-bit PCM at MICROPHONE_SAMPLE_RATE_HZ, in chunks of any length. */
  microphone: Source<Int16Array>;

  // These four emit the current state first, then every change. They may repeat a value.
  proximity: Source<ProximityReading>;
  power: Source<PowerReading>;
  headset: Source<HeadsetReading>;
  wifi: Source<WifiReading>;

  /** Emits the attempts queued while there was no subscriber, then each new one. */
  unlockAttempts: Source<UnlockAttempt>;
}
