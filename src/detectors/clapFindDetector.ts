import type { DetectorDefinition } from './detectorDefinition';
import { createSoundMatcher, type SoundMatcher } from './sound/soundMatcher';

export const clapFindDetector: DetectorDefinition = {
  sensorId: 'microphone',
  capability: 'hasMicrophone',
  startMonitor({ sensors, getDetector, getSettings, isSpeakerAudible, triggerAlarm }) {
    let matcher: SoundMatcher | null = null;
    let matcherSettings = getSettings();

    function handleSamples(samples: Int16Array): void {
      if (getDetector().state !== 'armed' || isSpeakerAudible()) {
        matcher = null;
        return;
      }
      const settings = getSettings();
      if (matcher === null || settings !== matcherSettings) {
        matcher = createSoundMatcher({
          sensitivity: settings.clapSensitivity,
          mode: settings.findMode,
        });
        matcherSettings = settings;
      }
      const match = matcher.pushSamples(samples);
      if (match) {
        triggerAlarm({ cause: match.cause });
      }
    }

    // The microphone stays open while ringing: iOS cannot reopen it from the background.
    return { stop: sensors.microphone.subscribe(handleSamples) };
  },
};
