import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { cbc } from '@noble/ciphers/aes.js';
import { equalBytes, hexToBytes } from '@noble/ciphers/utils.js';
import { md5 } from '@noble/hashes/legacy.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import { joinBytes } from '../../../text/bytes.js';
import { runSteps } from '../../../text/steps.js';

// The standard security handler of ISO 32000-2, section 7.6.4, for the empty password alone.

const PADDED_PASSWORD = hexToBytes(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
);
const AES_BLOCK = 16;
const UNPADDED = { disablePadding: true };
const STEP_BYTES = 16 * 1024;

function* unchanged(data) {
  return data;
}
export const UNENCRYPTED = { decryptStream: unchanged, decryptString: (text) => text };

/**
 * `{ decryptStream, decryptString }`, or null if the file needs a password or a certificate.
 * A stream is decrypted in steps.
 */
export function openEncryption(trailer) {
  const settings = trailer.dictionary('Encrypt');
  if (settings.string('Filter') !== 'Standard') return null;
  const fileId = latin1fromString(trailer.list('ID')[0] ?? '');
  const key = settings.number('R') >= 5 ? findShaKey(settings) : findMd5Key(settings, fileId);
  if (!key) return null;
  const decrypt = chooseCipher(settings, 'StrF', key);
  return {
    decryptStream: chooseCipher(settings, 'StmF', key),
    decryptString: (text, object) =>
      latin1toString(runSteps(decrypt(latin1fromString(text), object))),
  };
}

function chooseCipher(settings, use, key) {
  const filter = settings.dictionary('CF').dictionary(settings.string(use));
  const method = settings.number('V') >= 4 ? filter.string('CFM') : 'V2';
  if (method === 'V2') return (data, object) => rc4(objectKey(key, object, ''), data);
  if (method === 'AESV2') return (data, object) => decryptAes(objectKey(key, object, 'sAlT'), data);
  return method === 'AESV3' ? (data) => decryptAes(key, data) : unchanged;
}

function objectKey(key, { number, generation }, salt) {
  const parts = [key, littleEndian(number, 3), littleEndian(generation, 2), latin1fromString(salt)];
  return md5(joinBytes(parts)).subarray(0, key.length + 5);
}

function findMd5Key(settings, fileId) {
  const revision = settings.number('R');
  const bits = { 1: 40, 4: 128 }[settings.number('V')] ?? settings.number('Length', 40);
  const shortHash = (data) => md5(data).subarray(0, bits / 8);
  const owner = latin1fromString(settings.string('O').slice(0, 32));
  const parts = [PADDED_PASSWORD, owner, littleEndian(settings.number('P'), 4), fileId];
  if (revision >= 4 && settings.get('EncryptMetadata') === false) parts.push(littleEndian(-1, 4));
  let key = shortHash(joinBytes(parts));
  for (let round = 0; round < (revision >= 3 ? 50 : 0); round += 1) key = shortHash(key);

  let proof = revision >= 3 ? md5(joinBytes([PADDED_PASSWORD, fileId])) : PADDED_PASSWORD;
  for (let round = 0; round < (revision >= 3 ? 20 : 1); round += 1) {
    const roundKey = key.map((byte) => byte ^ round);
    proof = runSteps(rc4(roundKey, proof));
  }
  return settings.string('U').startsWith(latin1toString(proof)) ? key : null;
}

function findShaKey(settings) {
  const hash = settings.number('R') === 5 ? sha256 : hardenedHash;
  const user = latin1fromString(settings.string('U'));
  if (!equalBytes(hash(user.subarray(32, 40)), user.subarray(0, 32))) return null;
  const wrappedKey = latin1fromString(settings.string('UE').slice(0, 32));
  return cbc(hash(user.subarray(40, 48)), new Uint8Array(AES_BLOCK), UNPADDED).decrypt(wrappedKey);
}

function hardenedHash(salt) {
  let hash = sha256(salt);
  for (let round = 0, lastByte = 0; round < 64 || lastByte > round - 32; round += 1) {
    const cipher = cbc(hash.subarray(0, 16), hash.subarray(16, 32), UNPADDED);
    const mixed = cipher.encrypt(joinBytes(Array(64).fill(hash)));
    const choice = mixed.subarray(0, 16).reduce((sum, byte) => sum + byte, 0) % 3;
    hash = [sha256, sha384, sha512][choice](mixed);
    lastByte = mixed[mixed.length - 1];
  }
  return hash.subarray(0, 32);
}

// Padding is taken off here, because writers get it wrong and the library would refuse the stream.
function* decryptAes(key, data) {
  const blocks = data.subarray(AES_BLOCK, data.length - (data.length % AES_BLOCK));
  if (blocks.length === 0) return blocks;
  const plain = new Uint8Array(blocks.length);
  for (let at = 0; at < blocks.length; at += STEP_BYTES) {
    const blockBefore = data.subarray(at, at + AES_BLOCK);
    plain.set(cbc(key, blockBefore, UNPADDED).decrypt(blocks.subarray(at, at + STEP_BYTES)), at);
    yield;
  }
  const padding = plain[plain.length - 1];
  return padding <= AES_BLOCK ? plain.subarray(0, plain.length - padding) : plain;
}

// Cipher libraries have dropped RC4 as unsafe, but older files still use it.
function* rc4(key, data) {
  const state = new Uint8Array(256).map((_, index) => index);
  const swap = (i, j) => {
    const held = state[i];
    state[i] = state[j];
    state[j] = held;
  };
  for (let i = 0, j = 0; i < 256; i += 1) swap(i, (j = (j + state[i] + key[i % key.length]) & 255));
  const output = new Uint8Array(data.length);
  for (let at = 0, j = 0; at < data.length; at += 1) {
    if (at % STEP_BYTES === 0) yield;
    const i = (at + 1) & 255;
    swap(i, (j = (j + state[i]) & 255));
    output[at] = data[at] ^ state[(state[i] + state[j]) & 255];
  }
  return output;
}

function littleEndian(number, size) {
  return new Uint8Array(size).map((_, index) => number >> (8 * index));
}
