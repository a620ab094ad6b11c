// Seeing Node's Buffer, the decoding library would take Expo's UTF-8-only TextDecoder for Node's.
// It is loaded here without one, as on a phone.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;
