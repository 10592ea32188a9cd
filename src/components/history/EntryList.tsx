import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { formatDay } from '../../content/format';
import { useNowMs } from '../../hooks/useTime';
import { SPACING } from '../../theme/spacing';
import { EmptyState, useScrollContentStyle } from '../common/Screen';
import { SectionLabel } from '../common/SectionLabel';
import { EventRow } from './EventRow';
import { getEntryTime, isIncident, type HistoryEntry } from './historyEntries';
import { IncidentRow } from './IncidentRow';

interface EntryListProps {
  entries: readonly HistoryEntry[];
  header: ReactElement;
  emptyState: ReactElement;
}

/** Day headings are decided per visible row, so opening the list does not walk all entries. */
export function EntryList({ entries, header, emptyState }: EntryListProps): ReactElement {
  const nowMs = useNowMs();

  function renderItem({ item, index }: ListRenderItemInfo<HistoryEntry>): ReactElement {
    const startsDay = index === 0 || getDayKey(item) !== getDayKey(entries[index - 1]);
    return (
      <View style={styles.item}>
        {startsDay && <SectionLabel>{formatDay(getEntryTime(item), nowMs)}</SectionLabel>}
        {isIncident(item) ? (
          <IncidentRow incident={item} nowMs={nowMs} />
        ) : (
          <EventRow event={item} />
        )}
      </View>
    );
  }

  return (
    <FlatList
      data={entries}
      renderItem={renderItem}
      windowSize={5}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={16}
      tabIndex={0}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState>{emptyState}</EmptyState>}
      contentContainerStyle={useScrollContentStyle()}
    />
  );
}

function getDayKey(entry: HistoryEntry): string {
  return new Date(getEntryTime(entry)).toDateString();
}

const styles = StyleSheet.create({
  item: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
