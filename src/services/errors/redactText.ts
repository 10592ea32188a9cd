const PLACEHOLDER = '<redacted>';
const MAX_LENGTH = 200;

/** Quoted values, numbers as long as a PIN, sample lists, and tokens as long as a hash. */
const PRIVATE_VALUE_PATTERNS = [
  /["“].*["”]/gs,
  /(?<!Ms=\d*)\d{4,}/g,
  /(-?\d+, ?){3,}-?\d*/g,
  /[\w$+/.=]{50,}/g,
];

/** Removes `secrets`, and anything shaped like a PIN, a hash, audio or a quoted name. */
export function redactText(text: string, secrets: ReadonlySet<string>): string {
  const longestFirst = [...secrets].sort((first, second) => second.length - first.length);
  return [...longestFirst, ...PRIVATE_VALUE_PATTERNS]
    .reduce<string>((redacted, pattern) => redacted.replaceAll(pattern, PLACEHOLDER), text)
    .slice(0, MAX_LENGTH);
}
