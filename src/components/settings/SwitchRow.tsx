import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FILLS, ON_FILL } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/spacing';
import { Disc } from '../common/Disc';
import type { IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRANSITION_MS = 150;

interface SwitchRowProps {
  icon: IconName;
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch: the platform's own is smaller than the minimum touch size. */
export function SwitchRow({ icon, label, value, onChange }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Row icon={icon} label={label}>
        <View style={[styles.track, { backgroundColor: value ? FILLS.primary : FILLS.neutral }]}>
          <Animated.View style={[styles.thumb, thumbStyle]}>
            <Disc size={THUMB_SIZE} color={ON_FILL.text} />
          </Animated.View>
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  track: { padding: 3, borderRadius: RADII.round },
  thumb: { marginRight: THUMB_TRAVEL },
});
