import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { formatDay } from '../../content/format';
import { useNowMs } from '../../hooks/useTime';
import type { AlarmEvent } from '../../models/alarmEvent';
import { SPACING } from '../../theme/spacing';
import { useScrollContentStyle } from '../common/Screen';
import { SectionLabel } from '../common/SectionLabel';
import { EventRow } from './EventRow';

interface EventListProps {
  events: readonly AlarmEvent[];
  header: ReactElement;
  emptyState: ReactElement;
}

/** Day headings are decided per visible row, so opening the list does not walk all events. */
export function EventList({ events, header, emptyState }: EventListProps): ReactElement {
  const nowMs = useNowMs();

  function renderItem({ item, index }: ListRenderItemInfo<AlarmEvent>): ReactElement {
    const startsDay = index === 0 || getDayKey(item) !== getDayKey(events[index - 1]);
    return (
      <View style={styles.item}>
        {startsDay && <SectionLabel>{formatDay(item.triggeredAt, nowMs)}</SectionLabel>}
        <EventRow event={item} />
      </View>
    );
  }

  return (
    <FlatList
      data={events}
      renderItem={renderItem}
      windowSize={5}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={16}
      tabIndex={0}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.empty}>{emptyState}</View>}
      contentContainerStyle={useScrollContentStyle()}
    />
  );
}

function getDayKey(event: AlarmEvent): string {
  return new Date(event.triggeredAt).toDateString();
}

const styles = StyleSheet.create({
  item: { gap: SPACING.md, paddingBottom: SPACING.sm },
  empty: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.lg,
    paddingBottom: SPACING.xxxl,
  },
});
