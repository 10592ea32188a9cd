import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FILLS, ON_FILL } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/spacing';
import { CircleView } from './CircleView';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRANSITION_MS = 150;

interface SwitchRowProps {
  icon: IconName;
  label: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch: the platform's own is smaller than the minimum touch size. */
export function SwitchRow({ icon, label, caption, value, onChange }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={caption}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Row icon={icon} label={label} caption={caption}>
        <View style={[styles.track, { backgroundColor: value ? FILLS.primary : FILLS.neutral }]}>
          <Animated.View style={[styles.thumb, thumbStyle]}>
            <CircleView size={THUMB_SIZE} color={ON_FILL.text} />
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
