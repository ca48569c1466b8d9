/** One meaning of an ambiguous entry. `text` is the entry rewritten to mean only that. */
export interface Meaning {
  label: string;
  text: string;
}

/** A `Parsed` whose refusal may be a question, with its answers in `choices`. */
export type Reading<Value> =
  { ok: true; value: Value } | { ok: false; reason: string; choices?: Meaning[] };
