import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { GradientScreen } from '../../components/common/GradientScreen';
import { Hero } from '../../components/common/Hero';
import { DETECTOR_ICONS } from '../../components/common/Icon';
import { PulsingIcon } from '../../components/common/PulsingIcon';
import { getEventTone } from '../../components/history/eventTone';
import { DETECTOR_TEXT } from '../../content/detectorText';
import { getEventHeadline } from '../../content/eventText';
import { useOpenEvents } from '../../hooks/useAppMode';
import { useTimeFormatter } from '../../hooks/useDisplay';
import { useServices } from '../../hooks/useServices';
import { FILLS } from '../../theme/colors';

/** A ring that needs no PIN: Clap/Whistle or Battery Full. */
export function RingingScreen(): ReactElement | null {
  const { stop } = useServices();
  const formatTime = useTimeFormatter();
  const event = useOpenEvents().at(0);
  if (!event) {
    return null;
  }
  const { name, headline } = DETECTOR_TEXT[event.detectorId];
  const tone = getEventTone(event);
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
          <PulsingIcon icon={DETECTOR_ICONS[event.detectorId]} color={FILLS[tone]} size={208} />
        }
        title={headline}
        subtitle={`${event.cause ? getEventHeadline(event) : name} · ${formatTime(event.triggeredAt)}`}
      />
    </GradientScreen>
  );
}
