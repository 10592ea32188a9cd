import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconMessage } from '../../components/common/IconMessage';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { StorageNotice } from '../../components/common/StorageNotice';
import { TextButton } from '../../components/common/TextButton';
import { useConfirmation } from '../../components/common/useConfirmation';
import { EntryList } from '../../components/history/EntryList';
import { FilterChips } from '../../components/history/FilterChips';
import { getDetectorIdsWithEvents, selectEntries } from '../../components/history/historyEntries';
import { useServices, useStoreState } from '../../hooks/useServices';
import { useVisibleEffect } from '../../hooks/useVisibleEffect';
import { isUnseenEvent, MAX_EVENT_COUNT } from '../../models/alarmEvent';
import type { DetectorId } from '../../models/detector';
import { SPACING } from '../../theme/spacing';

const FULL_MESSAGE = `History is full at ${MAX_EVENT_COUNT.toLocaleString('en-US')} alerts. New ones replace the oldest, and those with a photo go last.`;

export function HistoryScreen(): ReactElement {
  const { history } = useServices();
  const events = useStoreState('events').items;
  const incidents = useStoreState('incidents').items;
  const chipIds = useMemo(() => getDetectorIdsWithEvents(events), [events]);
  const [chosenId, setChosenId] = useState<DetectorId | null>(null);
  // A chip goes with its last event.
  const filterId = chipIds.find(id => id === chosenId) ?? null;
  const entries = useMemo(
    () => selectEntries([...events, ...incidents], filterId),
    [events, filterId, incidents],
  );
  const { dialog, openDialog } = useConfirmation({
    icon: 'delete-sweep',
    title: 'Clear all alerts?',
    message: 'The alerts and photos of every detector will be deleted. This can’t be undone.',
    confirmLabel: 'Clear all',
    onConfirm: history.clearHistory,
  });

  const hasUnseenEntry = events.some(isUnseenEvent) || incidents.some(({ isSeen }) => !isSeen);
  useVisibleEffect(
    useCallback(() => {
      if (hasUnseenEntry) {
        history.markAllSeen();
      }
    }, [hasUnseenEntry, history]),
  );

  return (
    <Screen
      title="History"
      headerAccessory={entries.length > 0 && <TextButton label="Clear all" onPress={openDialog} />}
      dialog={dialog}
    >
      {chipIds.length > 0 && (
        <FilterChips ids={chipIds} selectedId={filterId} onSelect={setChosenId} />
      )}
      <EntryList
        key={filterId}
        entries={entries}
        emptyState={
          <IconMessage
            icon="verified-user"
            tone="success"
            title="No alerts yet"
            message="Arm a detector. If it rings, you will see here when and why."
          />
        }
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
