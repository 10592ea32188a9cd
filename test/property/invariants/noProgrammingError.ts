import assert from 'node:assert/strict';
import type { Invariant, Simulation } from '../simulation';

/** The fake phone throws only plain errors. */
const PROGRAMMING_ERROR_PATTERN = /\b(Type|Reference|Range|Syntax|Vali)Error\b/;

/** The services contain every error, so one of their own would show only in the log. */
export function createNoProgrammingErrorInvariant({ app }: Simulation): Invariant {
  let checkedLineCount = 0;
  return {
    checkPhone() {
      for (const line of app.phone.systemLog.slice(checkedLineCount)) {
        assert.doesNotMatch(line, PROGRAMMING_ERROR_PATTERN, line);
      }
      checkedLineCount = app.phone.systemLog.length;
    },
  };
}
