import { expect, test } from 'vitest';

import { statusFromCounts } from './status';

test.each([
  [0, 2, 4, 'active'],
  [0, 3, 0, 'disputed'],
  [2, 4, 0, 'active'],
  [2, 5, 0, 'disputed'],
  [0, 9, 0, 'disputed'],
  [3, 10, 0, 'hidden'],
  [4, 12, 0, 'disputed'],
  [50, 0, 5, 'hidden'],
])(
  '%i confirms, %i dismissals and %i flags make a report %s',
  (confirmCount, dismissCount, flagCount, status) => {
    expect(statusFromCounts({ confirmCount, dismissCount, flagCount })).toBe(status);
  },
);
