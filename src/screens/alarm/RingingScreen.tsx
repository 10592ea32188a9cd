import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { GradientScreen } from '../../components/common/GradientScreen';
import { Hero } from '../../components/common/Hero';
import { DETECTOR_ICONS } from '../../components/common/Icon';
import { PulsingIcon } from '../../components/common/PulsingIcon';
import { DETECTOR_TEXT } from '../../content/detectorText';
import { getDismissibleAlarmSubtitle } from '../../content/eventText';
import { useOpenEvents } from '../../hooks/useAppMode';
import { useServices } from '../../hooks/useServices';
import { useRelativeTimeFormatter } from '../../hooks/useTime';
import { FILLS } from '../../theme/colors';

/** An alarm that needs no PIN: Clap/Whistle, Battery Full or both. */
export function RingingScreen(): ReactElement | null {
  const { stop } = useServices();
  const formatTime = useRelativeTimeFormatter();
  const events = useOpenEvents();
  if (events.length === 0) {
    return null;
  }
  const { detectorId } = events[0];
  const tone = detectorId === 'battery_full' ? 'success' : 'primary';
  return (
    <GradientScreen
      gradient={tone}
      footer={
        <Button
          variant="onFill"
          icon="stop"
          label="Stop"
          isLarge
          onPress={stop.stopAlarmWithoutPin}
        />
      }
    >
      <Hero
        illustration={
          <PulsingIcon icon={DETECTOR_ICONS[detectorId]} color={FILLS[tone]} size={208} />
        }
        title={events.map(event => DETECTOR_TEXT[event.detectorId].headline).join('\n')}
        subtitle={getDismissibleAlarmSubtitle(events, formatTime)}
      />
    </GradientScreen>
  );
}
