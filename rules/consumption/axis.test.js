import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { axisFor } from './axis.js';
import { forAll } from './testing/histories.js';

test('the axis has round steps', () => {
  assert.deepEqual(axisFor([1059.8, 460]).ticks, [0, 250, 500, 750, 1000, 1250]);
  assert.deepEqual(axisFor([0.3]).ticks, [0, 0.1, 0.2, 0.3]);
});

test('export extends the axis below zero at the same scale', () => {
  assert.deepEqual(axisFor([330, -390]).ticks, [-400, -200, 0, 200, 400]);
});

test('months of 0 still have an axis', () => {
  assert.deepEqual([axisFor([0]).bottom, axisFor([0]).top], [0, 1]);
});

test('no bar is clipped, and there are few ticks, zero among them', () => {
  const value = fc.integer({ min: -1e9, max: 1e9 }).map((thousandths) => thousandths / 1000);
  forAll(fc.array(value), (values) => {
    const { ticks, bottom, top } = axisFor(values);
    assert.ok(values.every((each) => bottom <= each && each <= top));
    assert.ok(ticks.includes(0) && ticks.length >= 2 && ticks.length <= 7);
  });
});
