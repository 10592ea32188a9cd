import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDetectorStatus } from '../../hooks/useDetectorStatus';
import { useColors, useDisplay, useIsShortScreen } from '../../hooks/useDisplay';
import { useStoreState } from '../../hooks/useServices';
import { useRemainingSeconds } from '../../hooks/useTime';
import type { DetectorId } from '../../models/detector';
import type { DetectorStatus } from '../../models/detectorStatus';
import { FILLS, ON_FILL } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/spacing';
import { clamp } from '../../utils/clamp';
import { AppText } from '../common/AppText';
import { CountdownRing } from '../common/CountdownRing';
import { DETECTOR_ICONS, Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { getStatusTone } from './statusTone';

const MIN_SIZE = 188;
const MAX_SIZE = 236;

const ACTIONS: Record<DetectorStatus['state'], 'activate' | 'deactivate' | 'none'> = {
  off: 'activate',
  arming: 'deactivate',
  armed: 'deactivate',
  triggered: 'deactivate',
  unsupported: 'none',
  microphone_needed: 'none',
};

interface ArmButtonProps {
  detectorId: DetectorId;
  onActivate: () => void;
  onDeactivate: () => void;
}

export function ArmButton({ detectorId, onActivate, onDeactivate }: ArmButtonProps): ReactElement {
  const status = useDetectorStatus(detectorId);
  const action = ACTIONS[status.state];
  const tones = {
    activate: 'primary',
    deactivate: getStatusTone(status),
    none: 'neutral',
  } as const;
  const tone = tones[action];
  const { tint } = useColors().tones[tone];
  const size = useButtonSize();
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
          <Icon name={DETECTOR_ICONS[detectorId]} color={ON_FILL.text} size={size / 4} />
        ) : (
          <AppText variant="countdown" color={ON_FILL.text}>
            {remainingSeconds}
          </AppText>
        )}
        <AppText variant="heading" color={ON_FILL.text}>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

/** On a short screen the button is smaller, unless large text needs the room. */
function useButtonSize(): number {
  const { fontScale } = useDisplay();
  return useIsShortScreen() ? clamp(MIN_SIZE * fontScale, MIN_SIZE, MAX_SIZE) : MAX_SIZE;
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
