import { useState, type ReactElement } from 'react';
import { Panel } from './panel/Panel';
import { PhoneFrame } from './PhoneFrame';
import { usePhoneState } from './useSimulator';

export function Page(): ReactElement {
  const [{ display }] = usePhoneState();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <div className="page" data-scheme={display.colorScheme} data-panel-open={isPanelOpen}>
      <PhoneFrame />
      <button
        className="panel-toggle"
        aria-expanded={isPanelOpen}
        onClick={() => setIsPanelOpen(!isPanelOpen)}
      >
        {isPanelOpen ? 'Hide panel' : 'Show panel'}
      </button>
      <Panel />
    </div>
  );
}
