const byteOf = (character) => character.charCodeAt(0);

export const IN_WORD = 0;
export const IN_NUMBER = 1;
export const SPACE = 2;
const DELIMITER = 3;

/** The kind of each byte. Past the end of the input it gives undefined, which is none of them. */
export const KINDS = new Uint8Array(256);
for (const character of '0123456789+-.') KINDS[byteOf(character)] = IN_NUMBER;
for (const character of '\0\t\n\f\r ') KINDS[byteOf(character)] = SPACE;
for (const character of '()<>[]{}/%') KINDS[byteOf(character)] = DELIMITER;

export const CHARACTERS = Array.from({ length: 256 }, (_, byte) => String.fromCharCode(byte));

/** The value of each byte as a hexadecimal digit, or NaN. */
export const DIGITS = CHARACTERS.map((character) => parseInt(character, 16));
