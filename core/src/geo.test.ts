import fc from 'fast-check';
import { expect, test } from 'vitest';

import { boundsAround, boundsContain, distanceM, snapToBlock } from './geo';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const point = fc.record({ lat: between(-90, 90), lng: between(-180, 180) });

test('snapping moves a point under 110 m, and a second snap changes nothing', () => {
  const rule = fc.property(point, (exact) => {
    const snapped = snapToBlock(exact);
    expect(distanceM(exact, snapped)).toBeLessThan(110);
    expect(snapToBlock(snapped)).toEqual(snapped);
  });
  fc.assert(rule, { seed: 1 });
});

test('the box around a circle holds every point of it, across the date line and the poles', () => {
  const rule = fc.property(point, point, (center, other) => {
    expect(boundsContain(boundsAround(center, distanceM(center, other) + 1), other)).toBe(true);
  });
  fc.assert(rule, { seed: 2 });
});
