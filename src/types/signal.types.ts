/** A value that changes too often for the store, such as on every frame of a drag. */
export interface Signal<Value> {
  get(): Value;
  subscribe(listener: () => void): () => void;
}

export interface WritableSignal<Value> extends Signal<Value> {
  set(value: Value): void;
}
