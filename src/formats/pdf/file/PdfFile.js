import { findWord, hasWordAt } from './bytes.js';
import { readCrossReferences } from './crossReferences.js';
import { ByteMeter, unlessBroken } from './damage.js';
import { asDictionary, Dictionary, EMPTY, Reference } from './Dictionary.js';
import { openEncryption, UNENCRYPTED } from './encryption.js';
import { applyFilters } from './filters.js';
import { scanForObjects } from './scanForObjects.js';
import { Scanner } from './Scanner.js';

const MOST_HOPS = 16;
const LIST_ENTRY_BYTES = 8;

/** A file's objects and streams, each read when first asked for. A broken object reads as null. */
export class PdfFile {
  constructor(bytes) {
    this.bytes = bytes;
    this.resolve = this.resolve.bind(this);
    this.bytesUnpacked = new ByteMeter();
    // Objects can overlap or be used again and again, so a small file can ask for endless reading.
    this.bytesRead = new ByteMeter();
    this.salvaged = null;
    this.adoptIndex({ trailer: EMPTY, locate: () => null });
    const index = unlessBroken(() => readCrossReferences(this));
    if (index) this.adoptIndex(index);
    else this.repair();
  }

  get isLocked() {
    return this.encryption === null;
  }

  adoptIndex({ trailer, locate }) {
    this.trailer = trailer;
    this.locate = locate;
    this.objects = new Map();
    this.containers = new Map();
    this.encryption = UNENCRYPTED;
    if (trailer.get('Encrypt')) this.encryption = openEncryption(trailer);
  }

  /** Indexes the file afresh by searching it, once. Gives the place of every object by number. */
  repair() {
    if (this.salvaged) return this.salvaged;
    const places = (this.salvaged = new Map());
    const { trailer, objects } = scanForObjects(this);
    for (const { number, offset } of objects) places.set(number, { offset });
    this.adoptIndex({ trailer, locate: (number) => places.get(number) });
    // Packed objects can be listed only now that the file's key is known.
    for (const { number: container, offset, type } of objects) {
      if (type !== 'ObjStm') continue;
      for (const number of this.container(container)?.offsets.keys() ?? []) {
        if (!(places.get(number)?.offset > offset)) places.set(number, { container });
      }
    }
    return places;
  }

  resolve(value) {
    let found = value;
    for (let hops = 0; found instanceof Reference; hops += 1)
      found = hops < MOST_HOPS ? this.object(found.number)?.value : null;
    if (Array.isArray(found)) this.bytesRead.count(found.length * LIST_ENTRY_BYTES);
    return found ?? null;
  }

  /** An object as `{ number, generation, value }`. A packed one has only its value. */
  object(number) {
    if (this.objects.has(number)) return this.objects.get(number);
    // Marked first, so that an object which needs itself finds nothing.
    this.objects.set(number, null);
    let object = this.load(number);
    if (!object && !this.salvaged && this.locate(number)) {
      this.repair();
      object = this.load(number);
    }
    this.objects.set(number, object);
    return object;
  }

  load(number) {
    const place = this.locate(number);
    if (!place) return null;
    if (place.container === undefined) {
      const object = this.objectAt(place.offset);
      return object?.number === number ? object : null;
    }
    const { bytes, offsets } = this.container(place.container) ?? {};
    if (!offsets?.has(number)) return null;
    return this.scan(bytes, offsets.get(number), (scanner) => ({ value: scanner.next() }));
  }

  /** What `read` makes of a scanner at this offset, or null if it is broken. */
  scan(bytes, offset, read) {
    if (!Number.isInteger(offset)) return null;
    const scanner = new Scanner(bytes, offset, this.resolve);
    const result = unlessBroken(() => read(scanner));
    this.bytesRead.count(Math.max(0, Math.min(scanner.at, bytes.length) - offset));
    return result;
  }

  objectAt(offset) {
    return this.scan(this.bytes, offset, (scanner) => {
      const [number, generation] = [scanner.next(), scanner.next()];
      if (!scanner.nextIs('obj')) return null;
      const value = scanner.next();
      if (value instanceof Dictionary && scanner.nextIs('stream')) {
        const lineEnd = [' \r\n', ' \n', '\r\n', '\n', '\r', ''].find((ending) =>
          hasWordAt(this.bytes, ending, scanner.at),
        );
        value.stream = { start: scanner.at + lineEnd.length, number, generation };
      }
      return { number, generation, value };
    });
  }

  container(number) {
    if (!this.containers.has(number)) {
      this.containers.set(number, null);
      const unpacked = unlessBroken(() => this.unpack(asDictionary(this.object(number)?.value)));
      this.containers.set(number, unpacked);
    }
    return this.containers.get(number);
  }

  unpack(container) {
    const bytes = this.readStream(container);
    const first = container.number('First');
    const pairs = new Scanner(bytes.subarray(0, first)).readUntil(null);
    const offsets = new Map();
    for (let index = 0; index < pairs.length; index += 2)
      offsets.set(pairs[index], first + pairs[index + 1]);
    return { bytes, offsets };
  }

  /** A stream's bytes, decrypted and unpacked. Throws if they are broken. */
  readStream(dictionary) {
    const { stream } = asDictionary(dictionary);
    if (!stream) throw new Error('A stream is missing');
    let end = stream.start + Math.max(0, dictionary.number('Length'));
    if (![0, 1, 2].some((gap) => hasWordAt(this.bytes, 'endstream', end + gap)))
      end = findWord(this.bytes, 'endstream', stream.start);
    const stored = this.bytes.subarray(stream.start, end < 0 ? undefined : end);
    this.bytesRead.count(stored.length);
    if (end < 0) throw new Error('A stream is cut short');
    const packed = this.encryption.decryptStream(stored, stream);
    return applyFilters(packed, dictionary, (size) => this.bytesUnpacked.count(size));
  }

  /** A string from the document's properties. These are the only stored strings we decrypt. */
  readProperty(key) {
    const properties = this.trailer.dictionary('Info');
    const holder = [properties.entries.get(key), this.trailer.entries.get('Info')].find(
      (value) => value instanceof Reference,
    );
    const object = holder && this.object(holder.number);
    const value = properties.string(key);
    return object?.number ? this.encryption.decryptString(value, object) : value;
  }
}
