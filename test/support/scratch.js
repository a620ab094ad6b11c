import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'earleaf-test-'));
let count = 0;

afterAll(() => rmSync(folder, { recursive: true, force: true }));

export const newScratchPath = () => join(folder, `${(count += 1)}`);

export function scratchCopyOf(original) {
  const path = newScratchPath();
  copyFileSync(original, path);
  return path;
}
