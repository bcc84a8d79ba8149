import assert from 'node:assert/strict';
import { it } from 'node:test';

import { parseDirection, type TranslationStep } from '../../src/translation/engine';
import { findRoutes } from '../../src/translation/findRoutes';

function createSteps(engine: TranslationStep['engine'], names: string[]): TranslationStep[] {
  return names.map((name) => ({ ...parseDirection(name)!, engine, path: `${engine} ${name}` }));
}

const APERTIUM_STEPS = createSteps('apertium', ['en-es', 'es-en', 'es-ca', 'ca-fr', 'es-it']);

function findRoutePaths(modelNames: string[], direction: string): string[] | undefined {
  const routes = findRoutes([...APERTIUM_STEPS, ...createSteps('bergamot', modelNames)]);
  return routes.get(direction)?.steps.map((step) => step.path);
}

it('chains Apertium modes when there is no model', () => {
  const expectedPaths = ['apertium en-es', 'apertium es-ca', 'apertium ca-fr'];
  assert.deepEqual(findRoutePaths([], 'en-fr'), expectedPaths);
});

it('prefers a model to an Apertium mode', () => {
  assert.deepEqual(findRoutePaths(['en-es'], 'en-es'), ['bergamot en-es']);
});

it('prefers two models through English to one Apertium mode', () => {
  const expectedPaths = ['bergamot es-en', 'bergamot en-it'];
  assert.deepEqual(findRoutePaths(['es-en', 'en-it'], 'es-it'), expectedPaths);
});

it('uses a model for the part of a route that it covers', () => {
  assert.deepEqual(findRoutePaths(['en-es'], 'en-it'), ['bergamot en-es', 'apertium es-it']);
});

it('has no route against the direction of a model', () => {
  assert.equal(findRoutePaths(['en-de'], 'de-en'), undefined);
});

it('has no route from a language to itself', () => {
  assert.equal(findRoutePaths([], 'en-en'), undefined);
});
