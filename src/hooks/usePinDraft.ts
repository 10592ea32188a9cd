import { createContext, useContext, type RefObject } from 'react';

export const PinDraftContext = createContext<RefObject<string>>({ current: '' });

/**
 * The digits typed so far on the visible prompt for the current PIN, and otherwise empty. The Alarm
 * screen reads them in its first render, which precedes the unmounting of the prompt.
 */
export function usePinDraft(): RefObject<string> {
  return useContext(PinDraftContext);
}
