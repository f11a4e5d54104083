import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import {
  execute,
  kotlinc,
  noKotlin,
  noSwift,
  projectFiles,
  scratchFolder,
  swiftWorkspace,
} from './support/compiled';

// Without the phones' SDKs these files cannot be type-checked. Each run includes one broken file,
// which proves that the compiler's complaints are being recognised.

async function filesBlamed(command, complaint) {
  const { stderr } = await execute(command).catch((failure) => failure);
  const blamed = [...stderr.matchAll(complaint)].map(([, file]) => path.basename(file));
  return [[...new Set(blamed)], stderr];
}

test('every Kotlin file parses', { skip: noKotlin }, async () => {
  const folder = scratchFolder();
  const broken = path.join(folder, 'Broken.kt');
  writeFileSync(broken, 'fun broken( {');
  const command = kotlinc(...projectFiles('*.kt'), broken, '-d', folder);
  const [blamed, output] = await filesBlamed(command, /^(.+\.kt):\d+:\d+: error: syntax error/gm);
  assert.deepEqual(blamed, ['Broken.kt'], output);
});

test('every Swift file parses', { skip: noSwift }, async () => {
  const files = projectFiles('*.swift');
  const { folder, command } = swiftWorkspace(files);
  writeFileSync(path.join(folder, 'Broken.swift'), 'func broken( {');
  const parse = command('swiftc', '-frontend', '-parse', ...files, 'Broken.swift');
  const [blamed, output] = await filesBlamed(parse, /^(.+\.swift):\d+:\d+: error:/gm);
  assert.deepEqual(blamed, ['Broken.swift'], output);
});
