import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  findNearestDescriptors,
  unpackBits,
} from '../../src/visual/keypoints/findNearestDescriptors';

const DESCRIPTOR_BYTE_COUNT = 32;

/** Returns one descriptor for each of `bytes`, which repeats that byte. */
function createDescriptors(bytes: number[]): Uint8Array {
  return unpackBits(
    Uint8Array.from(bytes.flatMap((byte) => Array(DESCRIPTOR_BYTE_COUNT).fill(byte))),
  );
}

describe('findNearestDescriptors', () => {
  it('returns the candidate with the smallest Hamming distance for each query', async () => {
    const queries = createDescriptors([0b1111_1111, 0b0000_0001]);
    const candidates = createDescriptors([0b0000_0000, 0b0000_1111, 0b1111_1111]);

    assert.deepEqual(await findNearestDescriptors(queries, candidates), [
      { index: 2, hammingDistance: 0 },
      { index: 0, hammingDistance: DESCRIPTOR_BYTE_COUNT },
    ]);
  });

  it('returns nothing when there is no candidate', async () => {
    assert.deepEqual(
      await findNearestDescriptors(createDescriptors([0]), createDescriptors([])),
      [],
    );
  });
});
