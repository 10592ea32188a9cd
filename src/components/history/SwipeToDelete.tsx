import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SharedValue } from 'react-native-reanimated';
import { FILLS, ON_FILL } from '../../theme/colors';
import { RADII } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const BUTTON_WIDTH = 96;
const FULL_SWIPE_DISTANCE = 200;

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** The row must ignore presses while `isSwiped`, or releasing the swipe would also open it. */
  children: (isSwiped: boolean) => ReactNode;
}

/** A short swipe to the left reveals a Delete button. A long one deletes at once. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const translationRef = useRef<SharedValue<number>>(null);

  function renderAction(
    _progress: SharedValue<number>,
    translation: SharedValue<number>,
  ): ReactElement {
    translationRef.current = translation;
    return (
      <View style={styles.action}>
        {isRevealed && (
          <Touchable onPress={onDelete} style={styles.button}>
            <Icon name="delete" color={ON_FILL.text} />
            <AppText variant="smallLabel" color={ON_FILL.text}>
              Delete
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  function handleRelease(): void {
    if ((translationRef.current?.get() ?? 0) < -FULL_SWIPE_DISTANCE) {
      onDelete();
    }
  }

  return (
    <Swipeable
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableWillOpen={handleRelease}
      onSwipeableClose={() => setIsRevealed(false)}
      containerStyle={[styles.container, isRevealed && styles.revealedContainer]}
    >
      {children(isRevealed)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible', borderRadius: RADII.card + 1 },
  revealedContainer: { backgroundColor: FILLS.danger },
  action: { width: BUTTON_WIDTH },
  button: { flex: 1, alignItems: 'center' },
});
