import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  useColors,
  useIsLargeText,
  useIsShortScreen,
  useIsSplitScreen,
} from '../../hooks/useDisplay';
import { FILLS, ON_FILL } from '../../theme/colors';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { CircleView } from '../common/CircleView';
import { FocusedStatusBar } from '../common/FocusedStatusBar';
import { Gradient } from '../common/Gradient';
import { Hero } from '../common/Hero';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { PulsingIcon } from '../common/PulsingIcon';
import { Sheet } from '../common/Sheet';
import { hideToast } from '../common/Toasts';
import { PinPad, type PinPadProps } from './PinPad';

interface PinScreenProps extends PinPadProps {
  title: string;
  subtitle: string;
  /** Turns the head red and pulses this icon in place of the lock. */
  alarmIcon?: IconName;
  onBack?: () => void;
}

/** A head that shrinks, over a keypad that scrolls only if it is taller than the window. */
export function PinScreen({
  title,
  subtitle,
  alarmIcon,
  onBack,
  ...padProps
}: PinScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const isBackBesideTitle = useIsSplitScreen() && onBack !== undefined;
  const isLargeText = useIsLargeText();
  useAndroidBackButton(onBack);
  // A toast would cover the keypad's last row.
  useEffect(hideToast, []);
  useAnnouncement(title);
  const lockSize = isShortScreen ? 48 : 84;
  const illustration = alarmIcon ? (
    <PulsingIcon icon={alarmIcon} color={FILLS.danger} size={isShortScreen ? 112 : 156} />
  ) : (
    <CircleView size={lockSize} color={ON_FILL.overlay}>
      <Icon name="lock" color={ON_FILL.text} size={lockSize / 2} />
    </CircleView>
  );

  return (
    <View style={[styles.fill, { backgroundColor: useColors().header, paddingTop: top }]}>
      <FocusedStatusBar isOnDark />
      {alarmIcon && <Gradient name="danger" />}
      <View style={[styles.fill, isBackBesideTitle && styles.splitHead]}>
        <View style={isBackBesideTitle ? styles.splitHeader : styles.header}>
          {onBack && (
            <IconButton icon="arrow-back" label="Back" color={ON_FILL.text} onPress={onBack} />
          )}
        </View>
        <Hero illustration={!isLargeText && illustration} title={title} subtitle={subtitle} />
      </View>
      <Sheet style={styles.sheet}>
        <ScrollView bounces={false}>
          <PinPad {...padProps} />
        </ScrollView>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  splitHead: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row' },
  splitHeader: { paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  sheet: { flexShrink: 1 },
});
