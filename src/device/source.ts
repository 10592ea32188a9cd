export type Unsubscribe = () => void;

export interface Source<Value> {
  /** Never calls `listener` before it returns, or after the subscription has ended. */
  subscribe(listener: (value: Value) => void): Unsubscribe;
}
