import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { FocusedStatusBar } from '../../components/common/FocusedStatusBar';
import { IconButton } from '../../components/common/IconButton';
import { Logo } from '../../components/common/Logo';
import { NotificationsNotice } from '../../components/common/PermissionNotice';
import { Sheet } from '../../components/common/Sheet';
import { StorageNotice } from '../../components/common/StorageNotice';
import { TurnedOffNotice } from '../../components/detector/TurnedOffNotice';
import { DetectorGrid } from '../../components/home/DetectorGrid';
import { HistoryLink } from '../../components/home/HistoryLink';
import { WatchStatus } from '../../components/home/WatchStatus';
import { useColors, useIsLargeScreen } from '../../hooks/useDisplay';
import { DETECTOR_IDS } from '../../models/detector';
import type { ScreenProps } from '../../navigation/routes';
import { ON_FILL } from '../../theme/colors';
import { CONTENT_COLUMN, SPACING } from '../../theme/spacing';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { top } = useSafeAreaInsets();
  // Spare height goes to the tiles on a phone, and to the head on a tablet.
  const isLargeScreen = useIsLargeScreen();
  return (
    <View style={[styles.screen, { backgroundColor: useColors().header, paddingTop: top }]}>
      <FocusedStatusBar isOnDark />
      <View style={styles.header}>
        <Logo size={36} />
        <AppText variant="heading" color={ON_FILL.text} style={styles.grow}>
          Lapwing
        </AppText>
        <IconButton
          icon="settings"
          label="Settings"
          color={ON_FILL.text}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.grow}>
        <WatchStatus />
        <Sheet style={!isLargeScreen && styles.grow}>
          <View style={[styles.content, isLargeScreen && styles.largeContent]}>
            <StorageNotice />
            <NotificationsNotice />
            {DETECTOR_IDS.map(id => (
              <TurnedOffNotice key={id} detectorId={id} />
            ))}
            <DetectorGrid
              onSelect={detectorId => navigation.navigate('Detector', { detectorId })}
            />
            <HistoryLink onPress={() => navigation.navigate('History')} />
          </View>
        </Sheet>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  grow: { flexGrow: 1 },
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  largeContent: { paddingVertical: SPACING.xl },
});
