import { createContext, useContext } from 'react';

/** In window coordinates. */
export interface TouchPoint {
  x: number;
  y: number;
}

/** Blocks touches around `point` for the double-tap interval. Null ends the block. */
type SetGuardedPoint = (point: TouchPoint | null) => void;

export const DoubleTapGuardContext = createContext<SetGuardedPoint>(() => {});

/** Null for a press from a keyboard or a screen reader, whose coordinates are missing or 0. */
export function createTouchPoint(x: number | undefined, y: number | undefined): TouchPoint | null {
  return x && y ? { x, y } : null;
}

export function useDoubleTapGuard(): SetGuardedPoint {
  return useContext(DoubleTapGuardContext);
}
