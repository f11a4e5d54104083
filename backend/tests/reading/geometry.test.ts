import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findBlobs } from '@/backend/engines/reading/blobs';
import {
  across,
  contains,
  cornersOf,
  crop,
  facing,
  padded,
  reversed,
  stripAt,
  tightStrip,
} from '@/backend/engines/reading/strip';

const check = (...args) => fc.assert(fc.property(...args), { seed: 20_261, numRuns: 300 });
const between = (min, max) => fc.integer({ min, max });

const grids = fc.tuple(between(1, 12), between(1, 12)).chain(([width, height]) =>
  fc.record({
    width: fc.constant(width),
    cells: fc.array(fc.constantFrom(0, 0, 1), {
      minLength: width * height,
      maxLength: width * height,
    }),
  }),
);
const strips = fc.record({
  x: between(0, 2_000),
  y: between(0, 2_000),
  length: between(40, 900),
  thickness: between(10, 80),
  angle: between(-1_800, 1_800).map((tenths) => (tenths * Math.PI) / 1_800),
});

/** The slow, plain way: spread from each pixel to its eight neighbours. */
function floodFill(cells, width) {
  const left = new Set([...cells.keys()].filter((at) => cells[at]));
  const touch = (a, b) =>
    Math.abs((a % width) - (b % width)) <= 1 &&
    Math.abs(Math.floor(a / width) - Math.floor(b / width)) <= 1;
  const groups = [];
  for (const first of left) {
    const group = [first];
    left.delete(first);
    for (const at of group) {
      for (const other of left) if (touch(at, other) && left.delete(other)) group.push(other);
    }
    groups.push(group.sort((a, b) => a - b));
  }
  return groups;
}

test('blobs are the groups of touching pixels, with their areas and bounds', () => {
  check(grids, ({ cells, width }) => {
    const expected = floodFill(cells, width).map((pixels) => ({
      pixels,
      area: pixels.length,
      left: Math.min(...pixels.map((at) => at % width)),
      right: Math.max(...pixels.map((at) => at % width)) + 1,
      top: Math.floor(pixels[0] / width),
      bottom: Math.floor(pixels.at(-1) / width) + 1,
    }));
    const found = findBlobs(Uint8Array.from(cells), width).map(({ runs, ...blob }) => ({
      ...blob,
      pixels: runs.flatMap(([row, start, end]) =>
        Array.from({ length: end - start }, (_, step) => row * width + start + step),
      ),
    }));
    assert.deepEqual(found, expected);
  });
});

test('a strip is recovered from its corners', () => {
  check(strips, (strip) => {
    const again = stripAt(cornersOf(strip), strip.angle);
    for (const key of Object.keys(strip)) assert.ok(Math.abs(again[key] - strip[key]) < 1e-6, key);
  });
});

test('a strip covers the same ground whichever way it reads', () => {
  check(strips, strips, (strip, { angle }) => {
    assert.ok(Math.cos(facing(strip, angle).angle - angle) > -1e-9);
    for (const same of [reversed(strip), across(strip), facing(strip, angle)]) {
      assert.ok(cornersOf(padded(strip, -0.5)).every((corner) => contains(same, ...corner)));
      assert.ok(!cornersOf(padded(strip, 0.5)).some((corner) => contains(same, ...corner)));
    }
  });
});

test('the tight strip holds its points with little to spare, at any tilt', () => {
  check(strips, (strip) => {
    const tight = tightStrip(cornersOf(strip));
    assert.ok(cornersOf(strip).every((corner) => contains(padded(tight, 1e-6), ...corner)));
    assert.ok(tight.length * tight.thickness < strip.length * strip.thickness * 1.25);
  });
});

test('a crop shows the pixels under its strip, from its start, and only real ones', () => {
  // Red is the column and green the row, so each pixel says where it came from.
  const side = 200;
  const data = new Uint8Array(side * side * 3).map(
    (_, at) => [Math.floor(at / 3) % side, Math.floor(at / 3 / side), 255][at % 3],
  );
  check(strips, (drawn) => {
    const strip = { ...drawn, x: drawn.x / 10, y: drawn.y / 10, length: drawn.length / 4 };
    const line = crop({ data, width: side, height: side }, strip, 48);
    const [topLeft, , bottomRight] = cornersOf(strip).map((corner) =>
      corner.map((value) => Math.min(side - 1, Math.max(0, value - 0.5))),
    );
    const off = (pixel, [x, y]) => Math.hypot(pixel[0] - x, pixel[1] - y);
    assert.ok(off(line.data, topLeft) < 3 && off(line.data.subarray(-3), bottomRight) < 3);
    assert.ok(line.data.every((value, at) => at % 3 !== 2 || value === 255));
  });
});
