import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useIsShortScreen } from '../../hooks/useDisplay';
import { useStoreState } from '../../hooks/useServices';
import { useRemainingSeconds } from '../../hooks/useTime';
import type { DetectorId } from '../../models/detector';
import type { DetectorStatus } from '../../models/detectorStatus';
import { FILLS, ON_FILL, type Tone } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { DoubleTapGuard } from '../common/DoubleTapGuard';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { CountdownRing } from '../common/CountdownRing';

type Action = 'activate' | 'deactivate' | 'none';

const APPEARANCES: Record<DetectorStatus['state'], { tone: Tone; icon: IconName; action: Action }> =
  {
    off: { tone: 'primary', icon: 'power-settings-new', action: 'activate' },
    arming: { tone: 'warning', icon: 'hourglass-top', action: 'deactivate' },
    armed: { tone: 'success', icon: 'verified-user', action: 'deactivate' },
    triggered: { tone: 'danger', icon: 'notifications-active', action: 'deactivate' },
    unsupported: { tone: 'neutral', icon: 'block', action: 'none' },
    microphone_needed: { tone: 'neutral', icon: 'mic-off', action: 'none' },
  };

interface ArmButtonProps {
  detectorId: DetectorId;
  status: DetectorStatus['state'];
  onActivate: () => void;
  onDeactivate: () => void;
}

export function ArmButton({
  detectorId,
  status,
  onActivate,
  onDeactivate,
}: ArmButtonProps): ReactElement {
  const { tone, icon, action } = APPEARANCES[status];
  const { tint } = useColors().tones[tone];
  const size = useIsShortScreen() ? 188 : 236;
  const countdown = useStoreState('countdowns')[detectorId];
  const remainingSeconds = useRemainingSeconds(countdown);
  const fraction =
    countdown && remainingSeconds ? ((remainingSeconds - 1) * 1000) / countdown.durationMs : 1;
  const label = action === 'deactivate' ? 'Deactivate' : 'Activate';

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <CountdownRing
        size={size}
        fraction={fraction}
        color={action === 'deactivate' ? FILLS[tone] : tint}
        trackColor={tint}
      />
      <Touchable
        aria-label={label}
        disabled={action === 'none'}
        onPress={action === 'activate' ? onActivate : onDeactivate}
        style={[styles.button, { backgroundColor: FILLS[tone] }]}
      >
        {remainingSeconds === null ? (
          <Icon name={icon} color={ON_FILL.text} size={size / 4} />
        ) : (
          <AppText variant="countdown" color={ON_FILL.text}>
            {remainingSeconds}
          </AppText>
        )}
        <AppText variant="heading" color={ON_FILL.text}>
          {label}
        </AppText>
      </Touchable>
      <DoubleTapGuard key={action} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', marginVertical: SPACING.sm, padding: 20 },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.round,
    boxShadow: '0 8px 20px rgba(15, 23, 42, 0.2)',
  },
});
