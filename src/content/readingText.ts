import { formatCount } from './format';

interface ReadingText {
  title: string;
  caption: string;
}

export const MISSING_READING_TEXT = {
  pending: { title: 'Checking…', caption: 'Waiting for the sensor' },
  unhealthy: { title: 'No readings', caption: 'The sensor isn’t responding' },
};

export const MOVEMENT_TEXT = {
  still: 'Lying still',
  moving: 'Moving',
  triggered: 'That would have rung',
  trialHint: 'Try it. No sound.',
};

/** For a sensor that has never read "near". Covering it while Proximity is on would ring. */
export function getProximityTrialText(isProximityOn: boolean): ReadingText {
  if (isProximityOn) {
    return {
      title: 'The sensor is untried',
      caption:
        'Some phones never notice a cover. Turn Proximity off and try yours before you rely on it.',
    };
  }
  return {
    title: 'Try the sensor first',
    caption:
      'Cover the top of the screen with your hand. If nothing changes here, this detector won’t work on your phone.',
  };
}

export const CHARGE_STATE_TITLES = {
  unplugged: 'Not plugged in',
  charging: 'Charging',
  paused: 'Charging is paused',
  full: 'The battery is full',
};

export function getBatteryCaption(levelPercent: number): string {
  return `Battery at ${Math.round(levelPercent)}%`;
}

export const NOT_COUNTING_TEXT: ReadingText = {
  title: 'Not counting',
  caption: 'Wrong unlock codes count once it is armed',
};

export function getFailedUnlocksText(count: number, threshold: number): ReadingText {
  if (count === 0) {
    return {
      title: 'Nothing so far',
      caption: `Rings after ${formatCount(threshold, 'wrong unlock code')}`,
    };
  }
  const remainingCount = Math.max(threshold - count, 1);
  return {
    title: `${formatCount(count, 'failed unlock')} so far`,
    caption: `Rings after ${formatCount(remainingCount, 'more wrong unlock code')}`,
  };
}
