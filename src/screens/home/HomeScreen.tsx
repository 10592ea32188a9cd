import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { Logo } from '../../components/common/Logo';
import { NotificationsNotice } from '../../components/common/PermissionNotice';
import { ProtectionLine } from '../../components/common/ProtectionLine';
import { Sheet } from '../../components/common/Sheet';
import { StorageNotice } from '../../components/common/StorageNotice';
import { TurnedOffNotice } from '../../components/detector/TurnedOffNotice';
import { AwayCard } from '../../components/home/AwayCard';
import { DetectorGrid } from '../../components/home/DetectorGrid';
import { HeaderBackground } from '../../components/home/HeaderBackground';
import { HistoryLink } from '../../components/home/HistoryLink';
import { StatusHeader } from '../../components/home/StatusHeader';
import { TILE_GAP } from '../../components/home/tileLayout';
import { getWatchSummary } from '../../content/watchSummary';
import { useIsLargeScreen } from '../../hooks/useDisplay';
import { useStoreState } from '../../hooks/useServices';
import { useRelativeTimeFormatter } from '../../hooks/useTime';
import { DETECTOR_IDS } from '../../models/detector';
import type { ScreenProps } from '../../navigation/routes';
import { ON_FILL } from '../../theme/colors';
import { CONTENT_COLUMN, SPACING } from '../../theme/spacing';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { top } = useSafeAreaInsets();
  const summary = getWatchSummary(
    useStoreState('statuses'),
    useRelativeTimeFormatter(),
    useStoreState('vehicleMode').isOn,
  );
  // Spare height goes to the tiles on a phone, and to the header on a tablet.
  const isLargeScreen = useIsLargeScreen();
  const openHistory = (): void => navigation.navigate('History');
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <HeaderBackground state={summary.state} />
      <View style={styles.toolbar}>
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
        <StatusHeader summary={summary} onTurnOff={() => navigation.navigate('TurnOff')} />
        <Sheet style={!isLargeScreen && styles.grow}>
          <View style={[styles.content, isLargeScreen && styles.largeContent]}>
            <AwayCard onPress={openHistory} />
            <StorageNotice />
            <NotificationsNotice />
            {DETECTOR_IDS.map(id => (
              <TurnedOffNotice key={id} detectorId={id} />
            ))}
            {summary.state !== 'off' && <ProtectionLine />}
            <DetectorGrid />
            <HistoryLink onPress={openHistory} />
          </View>
        </Sheet>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  grow: { flexGrow: 1 },
  toolbar: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: TILE_GAP, paddingHorizontal: SPACING.lg },
  largeContent: { paddingVertical: SPACING.xl },
});
