import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { FILLS, ON_FILL } from '../../theme/colors';
import { RADII } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const BUTTON_WIDTH = 96;
const DRAG_OFFSET = 10;
const FULL_SWIPE_DISTANCE = 200;

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** The row must ignore presses while `isSwiped`, or releasing the swipe would also open it. */
  children: (isSwiped: boolean) => ReactNode;
}

/** A short swipe to the left reveals a Delete button. A long one deletes at once. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  // Swipeable reports a release only after its spring has moved the row, so this measures the swipe.
  const fullSwipe = usePanGesture({
    disableReanimated: true,
    activeOffsetX: -DRAG_OFFSET,
    onDeactivate: ({ canceled, translationX }) => {
      if (!canceled && translationX < -FULL_SWIPE_DISTANCE) {
        onDelete();
      }
    },
  });

  function renderAction(): ReactElement {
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

  return (
    <GestureDetector gesture={fullSwipe} touchAction="pan-y">
      <View collapsable={false}>
        <Swipeable
          simultaneousWith={fullSwipe}
          dragOffsetFromRight={-DRAG_OFFSET}
          renderRightActions={renderAction}
          onSwipeableOpenStartDrag={() => setIsRevealed(true)}
          onSwipeableClose={() => setIsRevealed(false)}
          containerStyle={[styles.container, isRevealed && styles.revealedContainer]}
        >
          {children(isRevealed)}
        </Swipeable>
      </View>
    </GestureDetector>
  );
}

/** The props with which a screen reader deletes a row without swiping. */
export function getDeleteActionProps(
  onDelete: () => void,
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: [{ name: 'delete', label: 'Delete' }],
    onAccessibilityAction: ({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete(),
  };
}

const styles = StyleSheet.create({
  container: { overflow: 'visible', borderRadius: RADII.card + 1 },
  revealedContainer: { backgroundColor: FILLS.danger },
  action: { width: BUTTON_WIDTH },
  button: { flex: 1, alignItems: 'center' },
});
