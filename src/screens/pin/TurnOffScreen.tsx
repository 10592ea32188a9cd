import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { DetectorChecklist } from '../../components/pin/DetectorChecklist';
import { PinPad, usePadStyle } from '../../components/pin/PinPad';
import { PinScreen } from '../../components/pin/PinScreen';
import { PIN_PROMPTS, TURN_OFF_TEXT } from '../../content/pinText';
import { useIsLargeText, useIsShortScreen } from '../../hooks/useDisplay';
import { useGoBack, useGoBackWhen } from '../../hooks/useGoBack';
import { useServices, useStoreState } from '../../hooks/useServices';
import { getActiveDetectorIds, type DetectorId } from '../../models/detector';
import { getDefaultTurnOffIds } from '../../models/detectorTraits';
import type { PinResult } from '../../models/pin';
import type { ScreenProps } from '../../navigation/routes';
import { GRADIENTS } from '../../theme/colors';

/** On a narrow phone. The header's text gives way to the rows of checkboxes. */
const CHECKBOXES_PER_ROW = 2;

export function TurnOffScreen({ route }: ScreenProps<'TurnOff'>): ReactElement {
  const detectorId = route.params?.detectorId;
  const { stop } = useServices();
  const goBack = useGoBack();
  const padStyle = usePadStyle();
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const { isPinWaived } = useStoreState('turnOff');
  const statuses = Object.values(useStoreState('statuses'));
  const isPartlyWatching = statuses.some(({ state, fault }) => state === 'arming' || fault);
  const gradient = isPartlyWatching ? 'warning' : 'success';
  const activeIds = getActiveDetectorIds(useStoreState('detectors'));
  const [checkedIds, setCheckedIds] = useState(
    detectorId ? [detectorId] : getDefaultTurnOffIds(activeIds),
  );
  // A detector can go Off by itself while the screen is open.
  const selectedIds = activeIds.filter(id => checkedIds.includes(id));
  useGoBackWhen(detectorId ? !activeIds.includes(detectorId) : activeIds.length === 0);

  async function turnOffWithPin(pin: string): Promise<PinResult> {
    const result = await stop.turnOffWithPin(selectedIds, pin);
    if (result === 'correct') {
      goBack();
    }
    return result;
  }

  function turnOffWithoutPin(): void {
    if (stop.turnOffWithoutPin(selectedIds)) {
      goBack();
    }
  }

  const isCompact = isShortScreen || isLargeText || activeIds.length > 2 * CHECKBOXES_PER_ROW;
  const hasSpaceForSubtitle =
    !isShortScreen || (!isLargeText && activeIds.length <= CHECKBOXES_PER_ROW);
  const isSelectionEmpty = selectedIds.length === 0;
  const readyPrompt = isPinWaived ? TURN_OFF_TEXT.noPinNeeded : PIN_PROMPTS.current;
  const prompt = isSelectionEmpty ? TURN_OFF_TEXT.nothingSelected : readyPrompt;

  return (
    <PinScreen
      gradient={gradient}
      illustration={null}
      title={isCompact ? TURN_OFF_TEXT.label : TURN_OFF_TEXT.title}
      subtitle={hasSpaceForSubtitle ? getSubtitle(activeIds, isPinWaived) : undefined}
      details={
        <DetectorChecklist
          ids={activeIds}
          selectedIds={selectedIds}
          color={GRADIENTS[gradient][1]}
          hasLabel={!isCompact}
          onChange={setCheckedIds}
        />
      }
      onBack={goBack}
    >
      {isPinWaived ? (
        <View style={padStyle}>
          <AppText variant="heading" isCentered>
            {prompt}
          </AppText>
          <Button
            variant="primary"
            icon="lock-open"
            label={TURN_OFF_TEXT.label}
            isLarge
            disabled={isSelectionEmpty}
            onPress={turnOffWithoutPin}
          />
        </View>
      ) : (
        <PinPad
          prompt={prompt}
          draftRole="source"
          isDisabled={isSelectionEmpty}
          onSubmit={turnOffWithPin}
        />
      )}
    </PinScreen>
  );
}

function getSubtitle(activeIds: readonly DetectorId[], isPinWaived: boolean): string {
  if (isPinWaived) {
    return TURN_OFF_TEXT.pinWaived;
  }
  return activeIds.includes('motion') ? TURN_OFF_TEXT.beforeLifting : TURN_OFF_TEXT.stillWatching;
}
