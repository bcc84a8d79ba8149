import assert from 'node:assert/strict';
import { it } from 'node:test';

import { findPrincipalAxes } from '../../src/visual/appearance/principalAxes';
import { stackRows } from '../../src/visual/matrix';

it('finds the spectrum of rows that outnumber the requested axes', async () => {
  const rows = [
    [3, 0, 0],
    [-3, 0, 0],
    [0, 1, 0],
    [0, -1, 0],
  ].map((row) => Float32Array.from(row));
  const { eigenvalues } = await findPrincipalAxes(stackRows(rows), 2);
  assert.deepEqual(eigenvalues.map(Math.round), [2, 18]);
});
