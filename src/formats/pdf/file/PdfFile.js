import { runSteps } from '../../../text/steps.js';
import { isStepEnd } from '../stepSize.js';
import { findWord, hasWordAt } from './bytes.js';
import { readCrossReferences } from './crossReferences.js';
import { BrokenIndex, ByteMeter, unlessBroken } from './damage.js';
import { asDictionary, Dictionary, EMPTY, Reference } from './Dictionary.js';
import { openEncryption, UNENCRYPTED } from './encryption.js';
import { applyFilters } from './filters.js';
import { checkObjectCount, scanForObjects } from './scanForObjects.js';
import { Scanner } from './Scanner.js';
import { decodeTextString } from './textString.js';

const MOST_HOPS = 16;
const LIST_ENTRY_BYTES = 8;

/**
 * A file's objects and streams, each read when first asked for, after `readIndex` or
 * `rebuildIndex`. A broken object reads as null.
 */
export class PdfFile {
  constructor(bytes) {
    this.bytes = bytes;
    this.resolve = this.resolve.bind(this);
    this.bytesUnpacked = new ByteMeter();
    // Objects can overlap or be used again and again, so a small file can ask for endless reading.
    this.bytesRead = new ByteMeter();
    this.salvaged = null;
    this.adoptIndex({ trailer: EMPTY, locate: () => null });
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

  /** Takes up the file's own index. */
  readIndex() {
    const index = unlessBroken(() => readCrossReferences(this));
    if (!index) throw new BrokenIndex();
    this.adoptIndex(index);
  }

  /** Indexes the file by searching it, in steps. `salvaged` then has each object's place. */
  *rebuildIndex() {
    const places = (this.salvaged = new Map());
    const { trailer, objects } = yield* scanForObjects(this);
    for (let index = 0; index < objects.length; index += 1) {
      places.set(objects[index].number, objects[index]);
      if (isStepEnd(index)) yield;
    }
    this.adoptIndex({ trailer, locate: (number) => places.get(number) });
    // Packed objects can be listed only now that the file's key is known.
    for (const { number: container, offset } of objects.filter(({ type }) => type === 'ObjStm')) {
      for (const number of this.container(container)?.offsets.keys() ?? []) {
        if (!(places.get(number)?.offset > offset)) places.set(number, { container });
      }
      checkObjectCount(places.size);
      yield;
    }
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
    const object = this.load(number);
    if (!object && !this.salvaged && this.locate(number)) throw new BrokenIndex();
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
    return runSteps(this.unpackStream(dictionary, (meter, size) => meter.count(size)));
  }

  /** The same in steps, for what a page draws. It stops soon after passing `mostBytes`. */
  readDrawing(dictionary, mostBytes) {
    return this.unpackStream(dictionary, (meter, size) => meter.countInFile(size), mostBytes);
  }

  *unpackStream(dictionary, count, mostBytes) {
    const { stream } = asDictionary(dictionary);
    if (!stream) throw new Error('A stream is missing');
    let end = stream.start + Math.max(0, dictionary.number('Length'));
    if (![0, 1, 2].some((gap) => hasWordAt(this.bytes, 'endstream', end + gap)))
      end = findWord(this.bytes, 'endstream', stream.start);
    const stored = this.bytes.subarray(stream.start, end < 0 ? undefined : end);
    count(this.bytesRead, stored.length);
    if (end < 0) throw new Error('A stream is cut short');
    const packed = yield* this.encryption.decryptStream(stored, stream);
    const countUnpacked = (size) => count(this.bytesUnpacked, size);
    return yield* applyFilters(packed, dictionary, countUnpacked, mostBytes);
  }

  /** An entry that is meant as text, from the dictionary that `reference` names, or ''. */
  readText(reference, key) {
    const dictionary = asDictionary(this.resolve(reference));
    // A string's key is made from the number of the object that holds it.
    const holder = [dictionary.entries.get(key), reference].find(
      (each) => each instanceof Reference,
    );
    const object = holder && this.object(holder.number);
    const stored = dictionary.string(key);
    const text = unlessBroken(() =>
      decodeTextString(object?.number ? this.encryption.decryptString(stored, object) : stored),
    );
    return (text ?? '').replace(/[\s\0]+/g, ' ').trim();
  }

  /** One of the document's properties, such as its Title. */
  readProperty(key) {
    return this.readText(this.trailer.entries.get('Info'), key);
  }
}
