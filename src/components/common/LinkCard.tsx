import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useDisplay';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { useCardStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { SummaryRow } from './SummaryRow';
import { Touchable } from './Touchable';

interface LinkCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption: string;
  onPress: () => void;
}

export function LinkCard({
  tone = 'primary',
  onPress,
  ...summaryProps
}: LinkCardProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={[useCardStyle(), styles.link]}>
      <SummaryRow {...summaryProps} tone={tone}>
        <Icon name="chevron-right" color={useColors().muted} />
      </SummaryRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { padding: SPACING.md },
});
