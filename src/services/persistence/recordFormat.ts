import { jsonrepair } from 'jsonrepair';
import * as v from 'valibot';
import type { ListState } from '../../stores/recordStores';

const FORMAT_VERSION = 1;

/** List items are flat objects whose strings contain no braces, so this matches each whole one. */
const FLAT_OBJECT_PATTERN = /\{[^{}]*\}/g;
/** A string or number at the end of truncated text may itself be truncated: 100 would read as 1. */
const TRAILING_VALUE_PATTERN = /:("[^"]*|[-+.\de]+)$/;

const envelopeSchema = v.object({ data: v.looseObject({}) });
const listEnvelopeSchema = v.object({ data: v.object({ items: v.array(v.unknown()) }) });

export interface DecodedRecord<State> {
  state: State;
  /** True if part of the stored text was unusable. */
  isDamaged: boolean;
}

export function encodeRecord(state: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: state });
}

/** `schema` must have a fallback for every field. */
export function decodeObject<State>(
  schema: v.GenericSchema<unknown, State>,
  text: string,
): DecodedRecord<State> {
  const json = parseJson(text);
  const envelope = json ?? repairJson(text.replace(TRAILING_VALUE_PATTERN, ':null'));
  return {
    state: v.parse(schema, v.is(envelopeSchema, envelope) ? envelope.data : {}),
    isDamaged: !v.is(envelopeSchema, json),
  };
}

export function decodeList<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
  text: string,
): DecodedRecord<ListState<Item>> {
  const envelope = parseJson(text);
  const isWellFormed = v.is(listEnvelopeSchema, envelope);
  const candidates = isWellFormed
    ? envelope.data.items
    : (text.match(FLAT_OBJECT_PATTERN) ?? []).map(parseJson);
  const items = candidates.flatMap(candidate => {
    const result = v.safeParse(itemSchema, candidate);
    return result.success ? [result.output] : [];
  });
  return { state: { items }, isDamaged: !isWellFormed || items.length < candidates.length };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function repairJson(text: string): unknown {
  try {
    return JSON.parse(jsonrepair(text));
  } catch {
    return undefined;
  }
}
