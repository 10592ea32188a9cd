import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconMessage } from '../../components/common/IconMessage';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { StorageNotice } from '../../components/common/StorageNotice';
import { TextButton } from '../../components/common/TextButton';
import { useConfirmation } from '../../components/common/useConfirmation';
import { EventList } from '../../components/history/EventList';
import { FilterChips } from '../../components/history/FilterChips';
import { DETECTOR_TEXT } from '../../content/detectorText';
import { useServices, useStoreState } from '../../hooks/useServices';
import { MAX_EVENT_COUNT } from '../../models/alarmEvent';
import type { DetectorId } from '../../models/detector';
import { SPACING } from '../../theme/spacing';

const FULL_MESSAGE = `History is full at ${MAX_EVENT_COUNT.toLocaleString('en-US')} alerts. New ones replace the oldest, and those with a photo go last.`;

export function HistoryScreen(): ReactElement {
  const { history } = useServices();
  const events = useStoreState('events').items;
  const [filterId, setFilterId] = useState<DetectorId | null>(null);
  const visibleEvents = useMemo(
    () => (filterId ? events.filter(event => event.detectorId === filterId) : events),
    [events, filterId],
  );
  const hasEvents = events.length > 0;
  const { dialog, openDialog } = useConfirmation({
    icon: 'delete-sweep',
    title: 'Clear all alerts?',
    message: 'The alerts and photos of every detector will be deleted. This can’t be undone.',
    confirmLabel: 'Clear all',
    onConfirm: history.clearHistory,
  });

  const emptyState =
    hasEvents && filterId ? (
      <IconMessage
        icon="filter-list"
        tone="primary"
        title={`No ${DETECTOR_TEXT[filterId].name} alerts`}
        message="Choose All to see the others."
      />
    ) : (
      <IconMessage
        icon="verified-user"
        tone="success"
        title="No alerts yet"
        message="Arm a detector. If it rings, you will see here when and why."
      />
    );

  return (
    <Screen
      title="History"
      headerAccessory={hasEvents && <TextButton label="Clear all" onPress={openDialog} />}
      dialog={dialog}
    >
      {hasEvents && <FilterChips selectedId={filterId} onSelect={setFilterId} />}
      <EventList
        key={filterId}
        events={visibleEvents}
        emptyState={emptyState}
        header={
          <View style={styles.notices}>
            <StorageNotice />
            {events.length >= MAX_EVENT_COUNT && <Notice tone="primary" message={FULL_MESSAGE} />}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm },
});
