import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAwayEntries, type AwayEntry } from '../../content/awayText';
import { useColors, useDisplay, useIsLargeText } from '../../hooks/useDisplay';
import { useStoreState } from '../../hooks/useServices';
import { useNowMs } from '../../hooks/useTime';
import { SPACING } from '../../theme/spacing';
import { UPPERCASE_LABEL } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { DETECTOR_ICONS, Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { INCIDENT_ICONS } from '../history/incidentIcons';

const MAX_ENTRY_COUNT = 2;

const ICONS = { ...DETECTOR_ICONS, ...INCIDENT_ICONS };

/** It has no thumbnail, since Home is not behind the PIN. */
export function AwayCard({ onPress }: { onPress: () => void }): ReactElement | null {
  const colors = useColors();
  const cardStyle = useCardStyle();
  const entries = getAwayEntries(useStoreState('events').items, useStoreState('incidents').items, {
    nowMs: useNowMs(),
    uses24HourClock: useDisplay().uses24HourClock,
  });
  if (entries.length === 0) {
    return null;
  }
  const { foreground } = colors.tones.danger;
  const hiddenCount = entries.length - MAX_ENTRY_COUNT;
  return (
    <Touchable
      accessibilityHint="Opens History"
      onPress={onPress}
      style={[cardStyle, styles.card, { borderColor: foreground }]}
    >
      <View style={styles.entries}>
        <AppText variant="badge" color={foreground} style={UPPERCASE_LABEL}>
          While you were away
        </AppText>
        {entries.slice(0, MAX_ENTRY_COUNT).map(entry => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
        {hiddenCount > 0 && (
          <AppText variant="caption" color={foreground}>
            {`And ${hiddenCount} more`}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" color={colors.muted} />
    </Touchable>
  );
}

function EntryRow({ entry }: { entry: AwayEntry }): ReactElement {
  const { foreground } = useColors().tones.danger;
  return (
    <View style={styles.entry}>
      {!useIsLargeText() && <Icon name={ICONS[entry.subject]} color={foreground} />}
      <View style={styles.text}>
        <AppText variant="smallLabel">{entry.title}</AppText>
        <AppText variant="caption" isMuted>
          {entry.caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.lg,
    paddingRight: SPACING.md,
  },
  entries: { flex: 1, gap: SPACING.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
