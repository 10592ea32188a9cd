import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SOUND_NAMES } from '../../content/settingsText';
import { useColors } from '../../hooks/useDisplay';
import { useServices, useStoreState } from '../../hooks/useServices';
import { useVisibleEffect } from '../../hooks/useVisibleEffect';
import { SOUND_IDS, type SoundId } from '../../models/settings';
import { SPACING } from '../../theme/spacing';
import { ListCard } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

export function SoundList(): ReactElement {
  const { sound } = useServices();
  // The cleanup stops a preview when the owner leaves the screen or the app.
  useVisibleEffect(useCallback(() => sound.stopPreview, [sound]));
  return (
    <View role="radiogroup" aria-label="Alarm sound">
      <ListCard>
        {SOUND_IDS.map(soundId => (
          <SoundRow key={soundId} soundId={soundId} />
        ))}
      </ListCard>
    </View>
  );
}

function SoundRow({ soundId }: { soundId: SoundId }): ReactElement {
  const { settings, sound } = useServices();
  const colors = useColors();
  const isSelected = useStoreState('settings').soundId === soundId;
  const isPlaying = useStoreState('preview').soundId === soundId;
  const name = SOUND_NAMES[soundId];
  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => settings.updatePreferences({ soundId })}
        style={styles.option}
      >
        <Row
          icon={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
          iconColor={isSelected ? undefined : colors.muted}
          label={name}
        />
      </Touchable>
      <IconButton
        icon={isPlaying ? 'stop-circle' : 'play-circle-outline'}
        label={isPlaying ? `Stop preview of ${name}` : `Preview ${name}`}
        color={colors.tones.primary.foreground}
        onPress={isPlaying ? sound.stopPreview : () => sound.startPreview(soundId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  option: { flex: 1 },
});
