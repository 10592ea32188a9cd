import type { ReactElement } from 'react';
import { GUIDED_ACCESS_TEXT } from '../../content/noticeText';
import { useStoreState } from '../../hooks/useServices';
import { Card } from '../common/Card';
import { SummaryRow } from '../common/SummaryRow';
import { Footnote } from './Footnote';
import { StepList } from './StepList';

/** How to start and end Guided Access, for a detector that cannot run on a locked iPhone. */
export function GuidedAccessCard(): ReactElement {
  const isOn = useStoreState('permissions').guidedAccess === 'granted';
  return (
    <Card>
      {isOn ? (
        <SummaryRow icon="screen-lock-portrait" tone="success" {...GUIDED_ACCESS_TEXT.on} />
      ) : (
        <>
          <SummaryRow icon="screen-lock-portrait" tone="warning" {...GUIDED_ACCESS_TEXT.off} />
          <StepList steps={GUIDED_ACCESS_TEXT.steps} />
        </>
      )}
      <Footnote tone="warning">{GUIDED_ACCESS_TEXT.warning}</Footnote>
    </Card>
  );
}
