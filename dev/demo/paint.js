/** One of drawings.js as a PNG. */
export function paint({ width, height, ground, layers }) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = ground;
  context.fillRect(0, 0, width, height);
  for (const [colour, path] of layers) {
    context.fillStyle = colour;
    // One at a time, since shapes that overlap in one path leave a hole.
    for (const shape of path.split(/(?=M)/)) context.fill(new Path2D(shape));
  }
  return canvas.convertToBlob();
}
