import type { ReactElement } from 'react';
import { PRECONDITION_TEXT, DETECTOR_TEXT } from '../../content/detectorText';
import { useServices, useStoreState } from '../../hooks/useServices';
import type { DetectorId } from '../../models/detector';
import { Notice } from '../common/Notice';

/** Says why a detector that was on has been turned off, until the owner dismisses it. */
export function TurnedOffNotice({ detectorId }: { detectorId: DetectorId }): ReactElement | null {
  const { arming } = useServices();
  const failure = useStoreState('armingFailures')[detectorId];
  if (!failure?.wasTurnedOff) {
    return null;
  }
  return (
    <Notice
      message={`${DETECTOR_TEXT[detectorId].name} turned off. ${PRECONDITION_TEXT[failure.reason].explanation}`}
      action={{ label: 'Dismiss', onPress: () => arming.dismissFailure(detectorId) }}
    />
  );
}
