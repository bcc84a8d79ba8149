import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestContext } from 'node:test';

/** Creates a directory that is deleted when the test of `context` ends. */
export async function createTemporaryDirectory(context: TestContext): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'siskin-test-'));
  context.after(() => rm(directory, { recursive: true }));
  return directory;
}

/** Runs `operation` on a directory that is deleted afterwards. */
export async function withTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'siskin-'));
  try {
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
