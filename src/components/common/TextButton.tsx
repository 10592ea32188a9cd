import type { ReactElement } from 'react';
import { useColors } from '../../hooks/useDisplay';
import type { Tone } from '../../theme/colors';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  accessibleName?: string;
  tone?: Tone;
  onPress: () => void;
}

export function TextButton({
  label,
  accessibleName,
  tone = 'primary',
  onPress,
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibleName} onPress={onPress}>
      <AppText variant="label" color={useColors().tones[tone].foreground}>
        {label}
      </AppText>
    </Touchable>
  );
}
