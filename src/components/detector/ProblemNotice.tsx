import { useCallback, type ReactElement } from 'react';
import { getFaultNotice, getRefusalNotice } from '../../content/noticeText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDetectorStatus } from '../../hooks/useDetectorStatus';
import { useServices, useStoreState } from '../../hooks/useServices';
import { useRelativeTimeFormatter } from '../../hooks/useTime';
import { useVisibleEffect } from '../../hooks/useVisibleEffect';
import type { DetectorId, PreconditionFailure } from '../../models/detector';
import { usesMicrophone } from '../../models/detectorTraits';
import { isPermissionMissing } from '../../models/permission';
import { ActionNotice } from './ActionNotice';
import { TurnedOffNotice } from './TurnedOffNotice';

/** The one reason why a detector is not watching, did not arm or was turned off. */
export function ProblemNotice({ detectorId }: { detectorId: DetectorId }): ReactElement | null {
  const formatTime = useRelativeTimeFormatter();
  const { fault } = useDetectorStatus(detectorId);
  const failure = useStoreState('armingFailures')[detectorId];
  const { microphone } = useStoreState('permissions');

  if (fault) {
    return <ActionNotice {...getFaultNotice(detectorId, fault, formatTime)} />;
  }
  // This does not wait for Activate, which a denied microphone disables.
  if (usesMicrophone(detectorId) && isPermissionMissing(microphone)) {
    return <ActionNotice {...getRefusalNotice('microphone_missing')} />;
  }
  if (failure && !failure.wasTurnedOff) {
    return <RefusalNotice detectorId={detectorId} failure={failure.reason} />;
  }
  return <TurnedOffNotice detectorId={detectorId} />;
}

interface RefusalNoticeProps {
  detectorId: DetectorId;
  failure: PreconditionFailure;
}

/** Answers a refused Activate, until its cause is gone. */
function RefusalNotice({ detectorId, failure }: RefusalNoticeProps): ReactElement {
  const { arming } = useServices();
  const notice = getRefusalNotice(failure);
  useAnnouncement(notice.message);
  useVisibleEffect(
    useCallback(() => arming.dismissFailureWhenResolved(detectorId), [arming, detectorId]),
  );
  return <ActionNotice {...notice} />;
}
