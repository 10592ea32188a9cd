import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { DoubleTapGuardContext, type TouchPoint } from '../../hooks/useDoubleTapGuard';
import { useServices } from '../../hooks/useServices';

const DOUBLE_TAP_MS = 300;
const OVERLAY_SIZE = 64;

interface OverlayPosition {
  left: number;
  top: number;
}

/**
 * After a press, an invisible overlay covers the pressed point for DOUBLE_TAP_MS, so that the second
 * tap of a double tap does not press whatever the first one put there.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  const [position, setPosition] = useState<OverlayPosition | null>(null);

  const setGuardedPoint = useCallback((point: TouchPoint | null) => {
    const origin = point && containerRef.current?.getBoundingClientRect();
    setPosition(origin ? { left: point.x - origin.x, top: point.y - origin.y } : null);
  }, []);

  useEffect(
    () => (position ? clock.startTimer(DOUBLE_TAP_MS, () => setPosition(null)) : undefined),
    [clock, position],
  );

  return (
    <View ref={containerRef} style={styles.fill}>
      <DoubleTapGuardContext value={setGuardedPoint}>{children}</DoubleTapGuardContext>
      {position && <TouchOverlay {...position} />}
    </View>
  );
}

/** On Android, gesture handlers receive touches through a transparent view that has no gesture. */
function TouchOverlay(position: OverlayPosition): ReactElement {
  return (
    <View style={[styles.overlay, position]}>
      <GestureDetector gesture={useTapGesture({})}>
        <View collapsable={false} style={styles.fill} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    width: OVERLAY_SIZE,
    height: OVERLAY_SIZE,
    margin: -OVERLAY_SIZE / 2,
  },
});
