import type { ReactElement } from 'react';
import { HeroNote } from '../../components/common/Hero';
import { DETECTOR_ICONS } from '../../components/common/Icon';
import { PulsingIcon } from '../../components/common/PulsingIcon';
import { PinPad } from '../../components/pin/PinPad';
import { PinScreen } from '../../components/pin/PinScreen';
import { SoundDelayRing } from '../../components/pin/SoundDelayRing';
import { getEventHeadline, getTheftAlarmSubtitle } from '../../content/eventText';
import { DOWNTIME_DELAY_TEXT, getSoundDelayText, PIN_PROMPTS } from '../../content/pinText';
import { useOpenEvents } from '../../hooks/useAppMode';
import { useIsShortScreen } from '../../hooks/useDisplay';
import { useServices, useStoreState } from '../../hooks/useServices';
import { useRelativeTimeFormatter, useRemainingSeconds } from '../../hooks/useTime';
import { isTheftEvent } from '../../models/alarmEvent';
import { FILLS } from '../../theme/colors';

export function AlarmScreen(): ReactElement | null {
  const { stop } = useServices();
  const formatTime = useRelativeTimeFormatter();
  const isShortScreen = useIsShortScreen();
  const { soundDelay } = useStoreState('activeAlarm');
  const remainingSeconds = useRemainingSeconds(soundDelay ?? undefined);
  const [firstEvent, ...laterEvents] = useOpenEvents().filter(isTheftEvent);
  if (!firstEvent) {
    return null;
  }

  const title = getEventHeadline(firstEvent);
  // Both branches render it at the same position in the tree, so it keeps its digits.
  const pinPad = (
    <PinPad prompt={PIN_PROMPTS.stopAlarm} draftRole="target" onSubmit={stop.stopAlarmWithPin} />
  );

  if (soundDelay && remainingSeconds !== null) {
    const isDowntime = soundDelay.reason === 'downtime';
    const hasSpaceForRing = !(isDowntime && isShortScreen);
    return (
      <PinScreen
        gradient="warning"
        illustration={
          hasSpaceForRing && (
            <SoundDelayRing
              size={isShortScreen ? 120 : 128}
              remainingSeconds={remainingSeconds}
              durationMs={soundDelay.durationMs}
            />
          )
        }
        title={title}
        subtitle={getSoundDelayText(remainingSeconds)}
        details={isDowntime && <HeroNote>{DOWNTIME_DELAY_TEXT}</HeroNote>}
      >
        {pinPad}
      </PinScreen>
    );
  }

  return (
    <PinScreen
      gradient="danger"
      illustration={
        <PulsingIcon
          icon={DETECTOR_ICONS[firstEvent.detectorId]}
          color={FILLS.danger}
          size={isShortScreen ? 112 : 156}
        />
      }
      title={title}
      subtitle={getTheftAlarmSubtitle(firstEvent, laterEvents, formatTime)}
    >
      {pinPad}
    </PinScreen>
  );
}
