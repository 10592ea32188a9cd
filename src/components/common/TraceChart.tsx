import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';
import { useColors } from '../../hooks/useDisplay';
import type { Tone } from '../../theme/colors';
import { AppText } from './AppText';

const STROKE_WIDTH = 2;
const VERTICAL_MARGIN = 4;

interface TraceChartProps {
  label: string;
  /** Oldest first. Values above `maxMps2` are drawn at the top edge. */
  deviationsMps2: readonly number[];
  maxMps2: number;
  /** The deviation limit in force. */
  thresholdMps2: number;
  height: number;
  tone: Tone;
}

/** Movement over time, against the level at which the alarm rings. */
export function TraceChart({
  label,
  deviationsMps2,
  maxMps2,
  thresholdMps2,
  height,
  tone,
}: TraceChartProps): ReactElement {
  const { tones } = useColors();
  const [width, setWidth] = useState(0);

  function getY(deviationMps2: number): number {
    const fraction = Math.min(deviationMps2 / maxMps2, 1);
    return height - VERTICAL_MARGIN - fraction * (height - 2 * VERTICAL_MARGIN);
  }

  const stepWidth = width / Math.max(deviationsMps2.length - 1, 1);
  const points = deviationsMps2
    .map((value, index) => `${index * stepWidth},${getY(value)}`)
    .join(' ');
  const thresholdY = getY(thresholdMps2);
  const color = tones[tone].foreground;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={height}>
        <Polygon points={`0,${height} ${points} ${width},${height}`} fill={color} opacity={0.14} />
        <Line
          x2={width}
          y1={thresholdY}
          y2={thresholdY}
          stroke={tones.danger.foreground}
          strokeDasharray="4 4"
        />
        <Polyline
          points={points}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
      <AppText
        variant="caption"
        color={tones.danger.foreground}
        style={[styles.thresholdLabel, { bottom: height - thresholdY }]}
      >
        Alarm level
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  thresholdLabel: { position: 'absolute' },
});
