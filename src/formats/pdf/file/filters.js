import { Inflate } from 'fflate';
import { isStepEnd } from '../stepSize.js';
import { Output } from './bytes.js';
import { CHARACTERS, DIGITS, KINDS, SPACE } from './characters.js';
import { asDictionary } from './Dictionary.js';
import { undoPrediction } from './prediction.js';

const SLICE_BYTES = 2 * 1024;
// Deflate can expand a thousandfold, and where it does, even one slice is long work.
const DENSE_SLICE_BYTES = 256;
const LONGEST_DEFLATE_BLOCK = 64 * 1024;
const ZLIB_HEADER_BYTES = 2;
const LONGEST_EMPTY_STREAM = 32;
const LZW = { clear: 256, end: 257, firstFree: 258, codes: 4096 };

const FILTERS = new Map([
  ['FlateDecode', inflate],
  ['Fl', inflate],
  ['LZWDecode', decodeLzw],
  ['LZW', decodeLzw],
  ['ASCII85Decode', decodeAscii85],
  ['A85', decodeAscii85],
  ['ASCIIHexDecode', decodeHex],
  ['AHx', decodeHex],
  ['RunLengthDecode', decodeRuns],
  ['RL', decodeRuns],
]);

/**
 * Undoes a stream's filters, in steps. `count` is told of every byte that they put out. They stop
 * soon after passing `mostBytes`.
 */
export function* applyFilters(packed, stream, count, mostBytes = Infinity) {
  const settingsList = stream.list('DecodeParms');
  let bytes = packed;
  for (const [index, name] of stream.list('Filter').entries()) {
    if (name === 'Crypt') continue;
    if (!FILTERS.has(name)) throw new Error('A filter is not one for text');
    const settings = asDictionary(settingsList[index]);
    const output = new Output(count);
    const steps = FILTERS.get(name)(bytes, output, settings);
    while (output.length <= mostBytes && !steps.next().done) yield;
    bytes = undoPrediction(output.written(), settings);
  }
  return bytes;
}

// The zlib wrapper is passed over, since files with a wrong or missing checksum are common.
function* inflate(input, output) {
  let unanswered = 0;
  let slice = SLICE_BYTES;
  const inflater = new Inflate((part) => {
    unanswered = part.length > 0 ? 0 : unanswered + slice;
    slice = part.length > 32 * slice ? DENSE_SLICE_BYTES : SLICE_BYTES;
    output.write(part);
  });
  for (let at = ZLIB_HEADER_BYTES; at < input.length;) {
    inflater.push(input.subarray(at, (at += slice)));
    // Input that stops giving output is junk after the end, which the inflater would only hoard.
    if (unanswered > LONGEST_DEFLATE_BLOCK) break;
    yield;
  }
  if (output.length === 0 && input.length > LONGEST_EMPTY_STREAM) throw new Error('Not deflated');
}

// Each entry of the table is a stretch of earlier output: one phrase and the next one's first byte.
function* decodeLzw(input, output, settings) {
  const earlyChange = settings.number('EarlyChange', 1) ? 1 : 0;
  let starts = [];
  let bits = 0;
  let bitCount = 0;
  for (let at = 0; at < input.length; at += 1) {
    if (at % SLICE_BYTES === 0) yield;
    bits = (bits << 8) | input[at];
    bitCount += 8;
    const highestCode = LZW.firstFree + starts.length - 1 + earlyChange;
    const width = 32 - Math.clz32(Math.min(highestCode, LZW.codes - 1));
    if (bitCount < width) continue;
    bitCount -= width;
    const code = (bits >> bitCount) & ((1 << width) - 1);
    if (code === LZW.end) return;
    if (starts.length < LZW.codes) starts.push(output.length);
    const entry = code - LZW.firstFree;
    if (code === LZW.clear) starts = [];
    else if (entry < 0) output.write([code]);
    else if (entry + 1 < starts.length) {
      output.write(output.bytes.subarray(starts[entry], starts[entry + 1]));
      output.write([output.bytes[starts[entry + 1]]]);
    } else throw new Error('An LZW code is not in the table');
  }
}

function* decodeAscii85(input, output) {
  let value = 0;
  let digits = 0;
  const flush = (size) => {
    output.write([value >>> 24, value >>> 16, value >>> 8, value].slice(0, size));
    value = digits = 0;
  };
  for (let at = 0; at < input.length && CHARACTERS[input[at]] !== '~'; at += 1) {
    if (at % SLICE_BYTES === 0) yield;
    if (CHARACTERS[input[at]] === 'z') flush(4);
    else if (KINDS[input[at]] !== SPACE) {
      value = value * 85 + input[at] - 33;
      if ((digits += 1) === 5) flush(4);
    }
  }
  if (digits === 0) return;
  value = (value + 1) * 85 ** (5 - digits) - 1;
  flush(digits - 1);
}

function* decodeHex(input, output) {
  const bytes = new Uint8Array(Math.ceil(input.length / 2));
  let digits = 0;
  for (let at = 0; at < input.length && CHARACTERS[input[at]] !== '>'; at += 1) {
    if (at % SLICE_BYTES === 0) yield;
    if (Number.isNaN(DIGITS[input[at]])) continue;
    bytes[digits >> 1] |= DIGITS[input[at]] << (digits % 2 ? 0 : 4);
    digits += 1;
  }
  output.write(bytes.subarray(0, Math.ceil(digits / 2)));
}

function* decodeRuns(input, output) {
  for (let at = 0, runs = 1; at < input.length && input[at] !== 128; runs += 1) {
    if (isStepEnd(runs)) yield;
    const size = input[at];
    if (size < 128) output.write(input.subarray(at + 1, at + size + 2));
    else output.write(new Uint8Array(257 - size).fill(input[at + 1]));
    at += size < 128 ? size + 2 : 2;
  }
}
