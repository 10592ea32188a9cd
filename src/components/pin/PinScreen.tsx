import { useEffect, type ReactElement, type ReactNode } from 'react';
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
import { ON_FILL, type GradientName } from '../../theme/colors';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { CircleView } from '../common/CircleView';
import { Gradient } from '../common/Gradient';
import { Hero, type HeroProps } from '../common/Hero';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { hideToast } from '../common/Toasts';
import { ArmingCountdown } from './ArmingCountdown';

interface PinScreenProps extends HeroProps {
  /** Without it the header is navy. */
  gradient?: GradientName;
  onBack?: () => void;
  /** The content of the sheet, usually a PinPad. */
  children: ReactNode;
}

/**
 * A header that shrinks, over a sheet that scrolls only if it is taller than the window. The sheet
 * is anchored at the bottom, so the keypad has the same position on every screen.
 */
export function PinScreen({
  illustration = <LockIllustration />,
  gradient,
  onBack,
  children,
  ...heroProps
}: PinScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const isBackBesideTitle = useIsSplitScreen() && onBack !== undefined;
  const isLargeText = useIsLargeText();
  useAndroidBackButton(onBack);
  // A toast would cover the keypad's last row.
  useEffect(hideToast, []);
  useAnnouncement(heroProps.title);

  return (
    <View style={[styles.fill, { backgroundColor: useColors().header, paddingTop: top }]}>
      {gradient && <Gradient name={gradient} />}
      <View style={[styles.fill, isBackBesideTitle && styles.splitHeader]}>
        {onBack && (
          <View style={[styles.toolbar, isBackBesideTitle ? styles.splitToolbar : CONTENT_COLUMN]}>
            <IconButton icon="arrow-back" label="Back" color={ON_FILL.text} onPress={onBack} />
            <ArmingCountdown />
          </View>
        )}
        <Hero {...heroProps} illustration={!isLargeText && illustration} />
      </View>
      <Sheet style={styles.sheet}>
        <ScrollView bounces={false}>{children}</ScrollView>
      </Sheet>
    </View>
  );
}

function LockIllustration(): ReactElement {
  const size = useIsShortScreen() ? 48 : 84;
  return (
    <CircleView size={size} color={ON_FILL.overlay}>
      <Icon name="lock" color={ON_FILL.text} size={size / 2} />
    </CircleView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  splitHeader: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row' },
  splitToolbar: { maxWidth: '50%' },
  sheet: { flexShrink: 1 },
});
