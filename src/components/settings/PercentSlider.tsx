import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useColors } from '../../hooks/useDisplay';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/spacing';
import { clamp } from '../../utils/clamp';
import { CircleView } from '../common/CircleView';

const STEP_PERCENT = 5;
const THUMB_SIZE = 24;
const TRACK_HEIGHT = 6;
/** The direction in which a touch first moves this far decides between a drag and a scroll. */
const TOUCH_SLOP = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PercentSliderProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
}

/** Not the community slider, which also follows a vertical drag that was meant to scroll. */
export function PercentSlider({ label, value, onChange }: PercentSliderProps): ReactElement {
  const colors = useColors();
  const { foreground } = colors.tones.primary;
  const [width, setWidth] = useState(0);

  function setValue(percent: number): void {
    const nextValue = clamp(Math.round(percent / STEP_PERCENT) * STEP_PERCENT, 0, 100);
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }

  function moveThumb({ x }: { x: number }): void {
    if (width > THUMB_SIZE) {
      setValue((100 * (x - THUMB_SIZE / 2)) / (width - THUMB_SIZE));
    }
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    setValue(value + (nativeEvent.actionName === 'increment' ? STEP_PERCENT : -STEP_PERCENT));
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      disableReanimated: true,
      activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
      failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
      onUpdate: moveThumb,
    }),
    useTapGesture({ disableReanimated: true, maxDistance: TOUCH_SLOP, onActivate: moveThumb }),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        tabIndex={0}
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={value}
        aria-valuetext={`${value}%`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={[styles.track, { backgroundColor: colors.border }]}>
          <View style={[styles.track, { width: `${value}%`, backgroundColor: foreground }]} />
          <View style={[styles.thumb, { left: `${value}%` }]}>
            <CircleView size={THUMB_SIZE} color={foreground} />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: THUMB_SIZE / 2 },
  track: { height: TRACK_HEIGHT, justifyContent: 'center', borderRadius: RADII.round },
  thumb: { position: 'absolute', marginLeft: -THUMB_SIZE / 2 },
});
