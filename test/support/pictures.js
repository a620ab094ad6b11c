/** The start of a GIF, which is as far as measuring reads, padded to `size` bytes. */
export function pictureFile(width = 600, height = 400, size = 64) {
  const bytes = Buffer.alloc(size);
  bytes.write('GIF89a');
  bytes.writeUInt16LE(width, 6);
  bytes.writeUInt16LE(height, 8);
  return new Uint8Array(bytes);
}
