import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors, useIsLargeText, useIsShortScreen } from '../../hooks/useDisplay';
import { FILLS, ON_FILL } from '../../theme/colors';
import { CONTENT_COLUMN, SPACING } from '../../theme/spacing';
import { Disc } from '../common/Disc';
import { FocusedStatusBar } from '../common/FocusedStatusBar';
import { Gradient } from '../common/Gradient';
import { Hero } from '../common/Hero';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { PulsingIcon } from '../common/PulsingIcon';
import { Sheet } from '../common/Sheet';
import { PinPad, type PinPadProps } from './PinPad';

interface PinScreenProps extends PinPadProps {
  title: string;
  subtitle: string;
  /** Turns the head red and pulses this icon in place of the lock. */
  alarmIcon?: IconName;
  onBack?: () => void;
}

/** A head that shrinks, over a keypad that is always fully visible. */
export function PinScreen({
  title,
  subtitle,
  alarmIcon,
  onBack,
  ...padProps
}: PinScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const lockSize = isShortScreen ? 48 : 84;
  const illustration = alarmIcon ? (
    <PulsingIcon icon={alarmIcon} color={FILLS.danger} size={isShortScreen ? 112 : 156} />
  ) : (
    <Disc size={lockSize} color={ON_FILL.disc}>
      <Icon name="lock" color={ON_FILL.text} size={lockSize / 2} />
    </Disc>
  );

  return (
    <View style={[styles.screen, { backgroundColor: useColors().head, paddingTop: top }]}>
      <FocusedStatusBar isOnDark />
      {alarmIcon && <Gradient name="danger" />}
      <View style={styles.header}>
        {onBack && (
          <IconButton icon="arrow-back" label="Back" color={ON_FILL.text} onPress={onBack} />
        )}
      </View>
      <Hero illustration={!isLargeText && illustration} title={title} subtitle={subtitle} />
      <Sheet>
        <PinPad {...padProps} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
