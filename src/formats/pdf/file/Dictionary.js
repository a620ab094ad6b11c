export class Reference {
  constructor(number) {
    this.number = number;
  }
}

/**
 * A PDF dictionary. Its getters follow references, and the typed ones give an empty value for an
 * entry that is missing or of the wrong type.
 */
export class Dictionary {
  constructor(entries = new Map(), resolve = (value) => value) {
    this.entries = entries;
    this.resolve = resolve;
    // For a stream: `{ start, number, generation }`.
    this.stream = null;
  }

  has(key) {
    return this.entries.has(key);
  }

  get(key) {
    return this.resolve(this.entries.get(key));
  }

  number(key, fallback = 0) {
    const value = this.get(key);
    return typeof value === 'number' ? value : fallback;
  }

  string(key) {
    const value = this.get(key);
    return typeof value === 'string' ? value : '';
  }

  dictionary(key) {
    return asDictionary(this.get(key));
  }

  /** A lone value counts as a list of one, as the format allows in many places. */
  list(key) {
    const value = this.get(key) ?? [];
    return Array.isArray(value) ? value.map(this.resolve) : [value];
  }
}

export const EMPTY = new Dictionary();

export const asDictionary = (value) => (value instanceof Dictionary ? value : EMPTY);
