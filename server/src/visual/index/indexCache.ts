import type { QueryExecutor } from '../../database/connectDatabase';
import { TrigramIndex } from '../text/trigramIndex';
import { selectIndex, selectIndexRevision, type StoredIndex } from './indexRepository';

/** The part of the index that a server keeps in memory to shortlist products. */
export interface LoadedIndex extends StoredIndex {
  trigrams: TrigramIndex;
}

export interface IndexCache {
  /** Returns the current index, which is loaded again if an import has replaced it. */
  getIndex(): Promise<LoadedIndex | null>;
}

export function createIndexCache(database: QueryExecutor): IndexCache {
  let index: LoadedIndex | null = null;
  let pendingLoad: Promise<void> | null = null;

  async function loadIndex(): Promise<void> {
    try {
      const stored = await selectIndex(database);
      const wordLists = stored?.entries.map(({ words }) => words) ?? [];
      index = stored && { ...stored, trigrams: new TrigramIndex(wordLists) };
    } finally {
      pendingLoad = null;
    }
  }

  return {
    async getIndex() {
      const revision = await selectIndexRevision(database);
      if (revision !== (index?.revision ?? null)) await (pendingLoad ??= loadIndex());
      return index;
    },
  };
}
