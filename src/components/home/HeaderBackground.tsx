import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WatchSummary } from '../../content/watchSummary';
import { useColors } from '../../hooks/useDisplay';
import { GRADIENTS, type GradientName } from '../../theme/colors';
import { Gradient } from '../common/Gradient';

const GRADIENT_NAMES: Record<Exclude<WatchSummary['state'], 'off'>, GradientName> = {
  arming: 'warning',
  armed: 'success',
  fault: 'warning',
  triggered: 'danger',
};

/** Fills Home behind its header and sheet, in the color of the overall status. */
export function HeaderBackground({ state }: Pick<WatchSummary, 'state'>): ReactElement {
  const colors = useColors();
  if (state === 'off') {
    return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.header }]} />;
  }
  const name = GRADIENT_NAMES[state];
  const [, bottomColor] = GRADIENTS[name];
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: bottomColor }]}>
      <View style={styles.gradient}>
        <Gradient name={name} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: { height: 260 },
});
