import fc from 'fast-check';

import { ScanSimulation, type Step } from '@/testing/scanSimulation';

const SEED = 20260314;
const RUN_COUNT = 1000;

const scanIndex = fc.nat({ max: 5 });
const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
  { weight: 5, arbitrary: fc.record({ type: fc.constant('create'), hasSecret: fc.boolean() }) },
  {
    weight: 10,
    arbitrary: fc.record({
      type: fc.constantFrom('edit', 'edit', 'replacePdf', 'flush', 'delete'),
      scanIndex,
    }),
  },
  { weight: 10, arbitrary: fc.record({ type: fc.constant('run'), count: fc.nat({ max: 12 }) }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('fail') }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('loadHistory', 'settle') }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('clear', 'crash') }) },
);

it('loses no acknowledged change and leaves nothing behind, under failures and crashes', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const simulation = new ScanSimulation();
      for (const step of steps) await simulation.runStep(step);
      await simulation.verifyRestart();
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );
}, 120_000);
