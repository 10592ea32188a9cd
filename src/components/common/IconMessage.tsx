import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useIsLargeText } from '../../hooks/useDisplay';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { AppText } from './AppText';
import { CircleView } from './CircleView';
import { Icon, type IconName } from './Icon';

export interface IconMessageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** The body of an empty state or a dialog. */
export function IconMessage({ icon, tone, title, message }: IconMessageProps): ReactElement {
  const { foreground, tint } = useColors().tones[tone];
  return (
    <View style={styles.container}>
      {!useIsLargeText() && (
        <CircleView size={72} color={tint}>
          <Icon name={icon} color={foreground} size={36} />
        </CircleView>
      )}
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText isMuted isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm },
  title: { marginTop: SPACING.sm },
});
