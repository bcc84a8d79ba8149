import assert from 'node:assert/strict';
import { it } from 'node:test';

import { collectGenericEvidence } from '../../src/visual/ranking/evidence';
import type { Candidate } from '../../src/visual/ranking/collectCandidates';
import { rankCandidates } from '../../src/visual/ranking/rankCandidates';

function createCandidate(name: string, probability: number): Candidate {
  const evidence = collectGenericEvidence(probability);
  return { name, gtin: null, brand: null, imageId: null, evidence };
}

it('lists at most three alternatives, the most probable first', () => {
  const candidates = ['E', 'D', 'C', 'B', 'A'].map((name, index) =>
    createCandidate(name, 0.5 + index / 10),
  );
  assert.deepEqual(rankCandidates(candidates).alternatives, ['B', 'C', 'D']);
});

it('lists a name once, whatever its case and accents', () => {
  const candidates = [createCandidate('Crème', 0.9), createCandidate('CREME', 0.8)];
  assert.deepEqual(rankCandidates(candidates).alternatives, []);
});

it('leaves out an implausible alternative', () => {
  const candidates = [createCandidate('Mug', 0.99), createCandidate('Vase', 1e-6)];
  assert.deepEqual(rankCandidates(candidates).alternatives, []);
});

it('is less confident when a second candidate is as good', () => {
  const mug = createCandidate('Mug', 0.9);
  const { confidence } = rankCandidates([mug, createCandidate('Vase', 0.9)]);
  assert.ok(confidence < rankCandidates([mug]).confidence);
});
