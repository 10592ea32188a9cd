import type { ReactElement } from 'react';
import { getHistoryCaption, UNREAD_HISTORY_CAPTION } from '../../content/homeText';
import { useStoreState } from '../../hooks/useServices';
import { useNowMs } from '../../hooks/useTime';
import { LinkCard } from '../common/LinkCard';

export function HistoryLink({ onPress }: { onPress: () => void }): ReactElement {
  const isUnread = useStoreState('storageStatus').unreadRecords.includes('events');
  const caption = getHistoryCaption({
    events: useStoreState('events').items,
    incidents: useStoreState('incidents').items,
    detectors: useStoreState('detectors'),
    statuses: useStoreState('statuses'),
    nowMs: useNowMs(),
  });
  return (
    <LinkCard
      icon="history"
      tone="neutral"
      title="History"
      caption={isUnread ? UNREAD_HISTORY_CAPTION : caption}
      onPress={onPress}
    />
  );
}
