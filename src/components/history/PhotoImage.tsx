import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../../hooks/useDisplay';
import { useServices } from '../../hooks/useServices';
import type { IntruderPhoto } from '../../models/intruderPhoto';
import { RADII, SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface PhotoImageProps {
  photo: IntruderPhoto;
  /** 'thumbnail' and 'preview' crop the photo to fill `style`; 'full' shows all of it. */
  variant: 'thumbnail' | 'preview' | 'full';
  style: StyleProp<ViewStyle>;
}

/** The photo, or a placeholder if its file cannot be loaded. */
export function PhotoImage({ photo, variant, style }: PhotoImageProps): ReactElement {
  const { foreground, tint } = useColors().tones.neutral;
  const uri = useServices().history.getPhotoUri(photo);
  const [isMissing, setIsMissing] = useState(false);
  return (
    <View
      style={[
        styles.frame,
        variant !== 'full' && [styles.cropped, { backgroundColor: tint }],
        style,
      ]}
    >
      {isMissing ? (
        <>
          <Icon name="broken-image" color={foreground} size={variant === 'thumbnail' ? 24 : 48} />
          {variant !== 'thumbnail' && (
            <AppText isMuted isCentered>
              This photo’s file is missing
            </AppText>
          )}
        </>
      ) : (
        <Image
          source={{ uri }}
          accessibilityLabel="Intruder photo"
          resizeMode={variant === 'full' ? 'contain' : 'cover'}
          resizeMethod="resize"
          onError={() => setIsMissing(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  cropped: { borderRadius: RADII.control, overflow: 'hidden' },
});
