import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { DETECTOR_TEXT, getStatusLabel } from '../../content/detectorText';
import { useDetectorStatus } from '../../hooks/useDetectorStatus';
import { useColors } from '../../hooks/useDisplay';
import type { DetectorId } from '../../models/detector';
import { FILLS, ON_FILL, type Colors, type Tone } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { DETECTOR_ICONS, Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { getStatusTone } from '../detector/statusTone';
import type { TileLayout } from './tileLayout';

interface DetectorTileProps {
  detectorId: DetectorId;
  layout: TileLayout;
  /** Shown in place of the status label. */
  caption?: string;
  isFeatured?: boolean;
}

export function DetectorTile({
  detectorId,
  layout,
  caption,
  isFeatured,
}: DetectorTileProps): ReactElement {
  const navigation = useNavigation();
  const status = useDetectorStatus(detectorId);
  const tone = getStatusTone(status);
  const { surface, nameColor, captionColor } = getTileColors(tone, useColors());
  const { name } = DETECTOR_TEXT[detectorId];
  const { iconSize, padding, nameVariant, captionVariant } = layout;
  const iconVariant = isFeatured && status.state === 'off' ? 'filled' : 'tinted';
  return (
    <Touchable
      aria-label={`${name}, ${getStatusLabel(status)}`}
      accessibilityHint={caption}
      disabled={status.state === 'unsupported'}
      onPress={() => navigation.navigate('Detector', { detectorId })}
      style={[
        useCardStyle(),
        styles.tile,
        { gap: padding, paddingLeft: padding, paddingVertical: padding },
        surface,
      ]}
    >
      <IconTile
        icon={DETECTOR_ICONS[detectorId]}
        tone={status.state === 'off' ? 'primary' : tone}
        variant={tone === 'success' ? 'onFill' : iconVariant}
        size={iconSize}
      />
      <View style={styles.text}>
        <AppText variant={nameVariant} color={nameColor}>
          {name}
        </AppText>
        <AppText variant={captionVariant} color={captionColor} style={styles.caption}>
          {caption ?? getStatusLabel(status)}
        </AppText>
      </View>
      {isFeatured && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color={captionColor} />
        </View>
      )}
    </Touchable>
  );
}

interface TileColors {
  surface: ViewStyle;
  nameColor: string;
  captionColor: string;
}

/** A tile that is watching is filled, and one that needs attention is outlined. */
function getTileColors(tone: Tone, colors: Colors): TileColors {
  if (tone === 'success') {
    return {
      surface: { backgroundColor: FILLS.success, borderColor: FILLS.success },
      nameColor: ON_FILL.text,
      captionColor: ON_FILL.mutedText,
    };
  }
  const { foreground } = colors.tones[tone];
  return {
    surface: { borderColor: tone === 'neutral' ? colors.border : foreground },
    nameColor: colors.text,
    captionColor: foreground,
  };
}

const styles = StyleSheet.create({
  tile: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  caption: { paddingRight: SPACING.sm },
  chevron: { marginLeft: -SPACING.md, marginRight: SPACING.md },
});
