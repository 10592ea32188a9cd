import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SILENT_VOLUME_TEXT } from '../../content/settingsText';
import { useServices, useStoreState } from '../../hooks/useServices';
import { SPACING } from '../../theme/spacing';
import { useCardStyle } from '../common/Card';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { PercentSlider } from './PercentSlider';

export function VolumeCard(): ReactElement {
  const { settings } = useServices();
  const { volume } = useStoreState('settings');
  return (
    <>
      <View style={[useCardStyle(), styles.card]}>
        <Row icon={volume === 0 ? 'volume-off' : 'volume-up'} label="Volume" value={`${volume}%`} />
        <View style={styles.slider}>
          <PercentSlider
            label="Volume"
            value={volume}
            onChange={value => settings.updatePreferences({ volume: value })}
          />
        </View>
      </View>
      {volume === 0 && <Notice message={SILENT_VOLUME_TEXT} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  slider: { marginTop: -SPACING.sm },
});
