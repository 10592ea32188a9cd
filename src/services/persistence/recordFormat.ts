import { jsonrepair } from 'jsonrepair';
import * as v from 'valibot';
import type { ListState } from '../../stores/recordStores';
import { FORMAT_VERSION, type StoredFields } from './migrations';

/** Matched in the text, so that the version of a truncated record is still known. */
const VERSION_PATTERN = /"version":\s*([1-9]\d*)/;
/** List items are flat objects whose strings contain no braces, so this matches each whole one. */
const FLAT_OBJECT_PATTERN = /\{[^{}]*\}/g;
/** A string or number at the end of truncated text may itself be truncated: 100 would read as 1. */
const TRAILING_VALUE_PATTERN = /:("[^"]*|[-+.\de]+)$/;

const envelopeSchema = v.object({ data: v.looseObject({}) });
const listEnvelopeSchema = v.object({ data: v.object({ items: v.array(v.unknown()) }) });

export type MigrateFields = (fields: StoredFields) => StoredFields;

export interface DecodedRecord<State> {
  state: State;
  /** True if part of the stored text was unusable. */
  isDamaged: boolean;
}

export function encodeRecord(state: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: state });
}

/** Text without a version counts as format 1, so that every migration is applied to it. */
export function readFormatVersion(text: string): number {
  return Number(VERSION_PATTERN.exec(text)?.[1] ?? 1);
}

/** `schema` must have a fallback for every field. */
export function decodeObject<State>(
  schema: v.GenericSchema<unknown, State>,
  text: string,
  migrate: MigrateFields,
): DecodedRecord<State> {
  const json = parseJson(text);
  const envelope = json ?? repairJson(text.replace(TRAILING_VALUE_PATTERN, ':null'));
  return {
    state: v.parse(schema, v.is(envelopeSchema, envelope) ? migrate(envelope.data) : {}),
    isDamaged: !v.is(envelopeSchema, json),
  };
}

export function decodeList<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
  text: string,
  migrate: MigrateFields,
): DecodedRecord<ListState<Item>> {
  const envelope = parseJson(text);
  const isWellFormed = v.is(listEnvelopeSchema, envelope);
  const candidates = isWellFormed
    ? envelope.data.items
    : (text.match(FLAT_OBJECT_PATTERN) ?? []).map(parseJson);
  const items = candidates.flatMap(candidate => {
    const result = v.safeParse(itemSchema, migrate(Object(candidate)));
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
