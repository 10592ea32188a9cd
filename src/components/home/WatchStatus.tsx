import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getWatchSummary } from '../../content/watchSummary';
import {
  useIsLargeScreen,
  useIsLargeText,
  useIsShortScreen,
  useTimeFormatter,
} from '../../hooks/useDisplay';
import { useStoreState } from '../../hooks/useServices';
import type { DetectorState } from '../../models/detector';
import { FILLS, ON_FILL } from '../../theme/colors';
import { CONTENT_COLUMN, SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { CircleView } from '../common/CircleView';
import { Icon, type IconName } from '../common/Icon';

const BADGES: Record<DetectorState | 'fault', { icon: IconName; color: string }> = {
  off: { icon: 'shield', color: ON_FILL.overlay },
  arming: { icon: 'hourglass-top', color: FILLS.warning },
  armed: { icon: 'verified-user', color: FILLS.success },
  fault: { icon: 'gpp-maybe', color: FILLS.warning },
  triggered: { icon: 'notifications-active', color: FILLS.danger },
};

export function WatchStatus(): ReactElement {
  const { state, title, body } = getWatchSummary(useStoreState('statuses'), useTimeFormatter());
  const isLargeScreen = useIsLargeScreen();
  const phoneBadgeSize = useIsShortScreen() ? 44 : 56;
  const badgeSize = isLargeScreen ? 104 : phoneBadgeSize;
  return (
    <View style={[styles.status, isLargeScreen && styles.largeStatus]}>
      {!useIsLargeText() && (
        <CircleView size={badgeSize} color={BADGES[state].color}>
          <Icon name={BADGES[state].icon} color={ON_FILL.text} size={badgeSize / 2 + 2} />
        </CircleView>
      )}
      <View style={styles.text}>
        <AppText role="heading" variant={isLargeScreen ? 'headline' : 'title'} color={ON_FILL.text}>
          {title}
        </AppText>
        <AppText color={ON_FILL.mutedText}>{body}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  largeStatus: { flexGrow: 1, gap: SPACING.xl },
  text: { flex: 1 },
});
