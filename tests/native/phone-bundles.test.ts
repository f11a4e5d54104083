import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { scratchFolder } from './support/compiled';
import { runTool } from './support/project-copy';

const HERMES_MAGIC = 0x1f1903c103bc1fc6n;
const MAX_ANDROID_BYTES = 8_000_000;

test('the app compiles to Hermes bytecode for both phones, within its size', async (t) => {
  const output = scratchFolder();
  await runTool('.', ['expo', 'export', '-p', 'ios', '-p', 'android', '--output-dir', output]);
  const read = (file) => readFileSync(path.join(output, file));
  const { ios, android } = JSON.parse(read('metadata.json')).fileMetadata;
  for (const { bundle } of [ios, android])
    assert.equal(read(bundle).readBigUInt64LE(), HERMES_MAGIC);

  const size = read(android.bundle).length;
  t.diagnostic(`Android bytecode: ${(size / 1e6).toFixed(2)} MB`);
  assert.ok(size <= MAX_ANDROID_BYTES, `The Android bytecode is ${size} bytes`);
});
