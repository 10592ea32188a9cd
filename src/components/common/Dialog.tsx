import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SCRIM } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/spacing';
import { Button } from './Button';
import { useCardStyle } from './Card';
import { IconMessage, type IconMessageProps } from './IconMessage';

interface DialogProps extends IconMessageProps {
  tone: 'primary' | 'danger';
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/**
 * Pass it to a Screen's `dialog` prop. It is drawn inside the screen and not in a native modal
 * window, which would stay on top of the Alarm screen. The system's Back cancels it.
 */
export function Dialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  ...messageProps
}: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  usePreventRemove(true, onCancel);
  useAnnouncement(messageProps.title);
  return (
    <View
      style={[styles.scrim, { paddingTop: top + SPACING.lg, paddingBottom: bottom + SPACING.lg }]}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={messageProps.title}
        style={[useCardStyle(), styles.dialog]}
      >
        <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.content}>
          <IconMessage {...messageProps} />
        </ScrollView>
        <View style={styles.buttons}>
          <Button label={confirmLabel} variant={messageProps.tone} onPress={onConfirm} />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFill,
    backgroundColor: SCRIM,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 342,
    maxHeight: '100%',
    borderRadius: RADII.sheet,
    overflow: 'hidden',
  },
  content: { padding: SPACING.xl, paddingBottom: SPACING.sm },
  buttons: { gap: SPACING.sm, padding: SPACING.lg },
});
