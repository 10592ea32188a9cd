import type { ReactElement } from 'react';
import { DETECTOR_TEXT } from '../../content/detectorText';
import { formatTimeAgo } from '../../content/format';
import { useStoreState } from '../../hooks/useServices';
import { useNowMs } from '../../hooks/useTime';
import { LinkCard } from '../common/LinkCard';

export function HistoryLink({ onPress }: { onPress: () => void }): ReactElement {
  const nowMs = useNowMs();
  const lastEvent = useStoreState('events').items.at(0);
  const caption = lastEvent
    ? `Last alert: ${DETECTOR_TEXT[lastEvent.detectorId].name}, ${formatTimeAgo(lastEvent.triggeredAt, nowMs)}`
    : 'No alerts yet';
  return <LinkCard icon="history" title="History" caption={caption} onPress={onPress} />;
}
