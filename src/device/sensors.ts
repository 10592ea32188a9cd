import type { Source } from './source';

export const ACCELEROMETER_INTERVAL_MS = 10;
export const POLL_INTERVAL_MS = 1000;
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
  /** The system's own "full" state, which can come below 100%. */
  isFull: boolean;
  /** True if the system reports that it is plugged in and neither charging nor full. */
  isChargingPaused: boolean;
  levelPercent: number;
}

export interface HeadsetReading {
  /** Wired headsets only, USB ones included. */
  isPluggedIn: boolean;
}

export interface WifiReading {
  /** True while joined to a network, also one without Internet. */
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

  /** Emits the current state first, then only changes. */
  proximity: Source<ProximityReading>;

  // These three are polled. They emit a new read, never a cached one, on subscription, on each
  // reported change and every POLL_INTERVAL_MS. A read that fails emits nothing.
  power: Source<PowerReading>;
  headset: Source<HeadsetReading>;
  wifi: Source<WifiReading>;

  /**
   * Emits non-empty batches, oldest attempt first: the attempts queued while there was no
   * subscriber as one batch, then new ones as they occur.
   */
  unlockAttempts: Source<readonly UnlockAttempt[]>;
}
