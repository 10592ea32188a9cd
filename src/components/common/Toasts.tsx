import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { CONTENT_COLUMN, SPACING } from '../../theme/spacing';
import { Notice } from './Notice';

type ToastTone = 'success' | 'danger';

const TOAST_CONFIG: ToastConfig = {
  notice: ({ text1 = '', props, isVisible }: ToastConfigParams<{ tone: ToastTone }>) => (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Notice tone={props.tone} message={text1} />
    </View>
  ),
};

export function showToast(tone: ToastTone, message: string): void {
  Toast.show({ type: 'notice', text1: message, props: { tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}

export function showSettingsError(): void {
  showToast('danger', 'That didn’t work. Open your phone’s settings and change it there.');
}

export function Toasts(): ReactElement {
  const bottomOffset = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <Toast config={TOAST_CONFIG} type="notice" position="bottom" bottomOffset={bottomOffset} />
  );
}

const styles = StyleSheet.create({
  toast: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
});
