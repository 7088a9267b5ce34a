/** A value with listeners, in the shape that useSyncExternalStore expects. */
export class ObservableValue {
  #listeners = new Set();
  #value;

  constructor(initialValue) {
    this.#value = initialValue;
  }

  getValue = () => this.#value;

  subscribe = listener => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  setValue(value) {
    this.#value = value;
    this.#listeners.forEach(listener => listener());
  }
}
