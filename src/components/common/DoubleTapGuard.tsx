import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';

const DOUBLE_TAP_MS = 300;

/**
 * Covers its parent briefly after mounting, so that the second tap of a double tap does not press
 * a control that has just appeared under the finger. Change its `key` to cover the parent again.
 */
export function DoubleTapGuard(): ReactElement | null {
  const { clock } = useServices();
  const [isActive, setIsActive] = useState(true);
  useEffect(() => clock.startTimer(DOUBLE_TAP_MS, () => setIsActive(false)), [clock]);
  // A collapsable view that draws nothing is not mounted natively, and would receive no touches.
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
