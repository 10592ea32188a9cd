import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WatchSummary } from '../../content/watchSummary';
import { useIsLargeScreen, useIsLargeText, useIsShortScreen } from '../../hooks/useDisplay';
import { ON_FILL } from '../../theme/colors';
import { CONTENT_COLUMN, SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CircleView } from '../common/CircleView';
import { Icon, type IconName } from '../common/Icon';

const ICONS: Record<WatchSummary['state'], IconName> = {
  off: 'shield',
  arming: 'hourglass-top',
  armed: 'verified-user',
  fault: 'gpp-maybe',
  triggered: 'notifications-active',
};

interface StatusHeaderProps {
  summary: WatchSummary;
  onTurnOff: () => void;
}

export function StatusHeader({ summary, onTurnOff }: StatusHeaderProps): ReactElement {
  const { state, title, body } = summary;
  const isLargeScreen = useIsLargeScreen();
  const isShortScreen = useIsShortScreen();
  const phoneBadgeSize = isShortScreen ? 44 : 56;
  const badgeSize = isLargeScreen ? 104 : phoneBadgeSize;
  const isOff = state === 'off';
  return (
    <View style={[styles.header, isLargeScreen && styles.largeHeader]}>
      <View
        style={[
          styles.status,
          { gap: badgeSize / 4 },
          isOff && !isShortScreen && styles.tallStatus,
        ]}
      >
        {!useIsLargeText() && (
          <CircleView size={badgeSize} color={ON_FILL.overlay}>
            <Icon name={ICONS[state]} color={ON_FILL.text} size={badgeSize / 2 + 2} />
          </CircleView>
        )}
        <View style={styles.text}>
          <AppText
            role="heading"
            variant={isLargeScreen ? 'headline' : 'title'}
            color={ON_FILL.text}
          >
            {title}
          </AppText>
          <AppText variant="subtitle" color={ON_FILL.mutedText}>
            {body}
          </AppText>
        </View>
      </View>
      {!isOff && <Button icon="lock-open" label="Turn off" variant="onFill" onPress={onTurnOff} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...CONTENT_COLUMN, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
  largeHeader: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingBottom: SPACING.xl,
  },
  status: { flexDirection: 'row', alignItems: 'center' },
  tallStatus: { paddingTop: SPACING.lg, paddingBottom: SPACING.xl },
  text: { flex: 1 },
});
