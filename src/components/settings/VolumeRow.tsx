import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useDisplay';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { Row } from '../common/Row';

interface VolumeRowProps {
  volume: number;
  onChange: (volume: number) => void;
}

export function VolumeRow({ volume, onChange }: VolumeRowProps): ReactElement {
  const colors = useColors();
  // The slider is uncontrolled: feeding values back during a drag makes its thumb jump.
  const [initialVolume] = useState(volume);
  return (
    <>
      <Row icon={volume === 0 ? 'volume-off' : 'volume-up'} label="Volume" value={`${volume}%`} />
      <Slider
        accessibilityLabel="Volume"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={volume}
        tabIndex={0}
        minimumValue={0}
        maximumValue={100}
        step={5}
        tapToSeek
        value={initialVolume}
        onValueChange={value => onChange(Math.round(value))}
        minimumTrackTintColor={colors.tones.primary.foreground}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.tones.primary.foreground}
        style={styles.slider}
      />
    </>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, marginTop: -SPACING.sm },
});
