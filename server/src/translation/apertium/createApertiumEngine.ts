import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { SERVER_DEADLINE_MS } from '@siskin/contract';
import { LRUCache } from 'lru-cache';

import type { TranslationEngine } from '../engine';
import { MODE_CONVERTER_COMMAND } from './findApertiumSteps';
import { startPipeline, type Pipeline } from './startPipeline';

/** The longest route, French to English through Catalan and Spanish, has three pipelines. */
const MAX_PIPELINE_COUNT = 3;
const PIPELINE_IDLE_TIMEOUT_MS = 5 * 60_000;

/** A mode's first parameter; it omits the marks on unknown words. */
const GENERATOR_OPTION = '-n';

/** Text in brackets passes through every stage. A response without this suffix is truncated. */
const END_MARKER = '[]';

function encodeSegment(segment: string): string {
  return segment.replace(/[\\[\]^$/@<>{}]/g, '\\$&') + END_MARKER;
}

function decodeResponse(response: string): string {
  if (!response.endsWith(END_MARKER)) throw new Error('The response is truncated.');
  return response.slice(0, -END_MARKER.length).replace(/\\(.)/g, '$1').replace(/ +/g, ' ');
}

async function startModePipeline(modePath: string): Promise<Pipeline> {
  const { stdout: command } = await promisify(execFile)(MODE_CONVERTER_COMMAND, ['-z', modePath]);
  return startPipeline(command, [GENERATOR_OPTION]);
}

/** Pipelines are started on first use and reused. Calls must not overlap. */
export function createApertiumEngine(): TranslationEngine {
  const pipelines = new LRUCache<string, Pipeline>({
    max: MAX_PIPELINE_COUNT,
    ttl: PIPELINE_IDLE_TIMEOUT_MS,
    ttlAutopurge: true,
    dispose: (pipeline) => pipeline.stop(),
  });

  return {
    async translateSegments(path, segments) {
      const pipeline = pipelines.get(path) ?? (await startModePipeline(path));
      pipelines.set(path, pipeline);
      try {
        const messages = segments.map(encodeSegment);
        const responses = await pipeline.exchangeMessages(messages, SERVER_DEADLINE_MS);
        return responses.map(decodeResponse);
      } catch (cause) {
        pipelines.delete(path);
        throw new Error(`Apertium failed with the mode ${path}.`, { cause });
      }
    },
  };
}
