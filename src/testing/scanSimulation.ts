import { listScanFilePaths } from '@/core/scans/scanFiles';
import type { Scan } from '@/core/scans/scanSchema';
import { summariseScan } from '@/core/scans/scanSummary';
import { StorageError } from '@/repositories/storageError';

import { buildTextScan } from './sampleScans';
import {
  createPatch,
  createTestDevice,
  flushMicrotasks,
  importFile,
  reopenDevice,
  restartDevice,
  type TestDevice,
} from './scanRepositorySupport';

const INJECTED_ERROR = new Error('Injected failure.');

export type Step =
  | { type: 'create'; hasSecret: boolean }
  /** `scanIndex` counts back from the newest scan. */
  | { type: 'edit' | 'replacePdf' | 'flush' | 'delete'; scanIndex: number }
  | { type: 'clear' | 'loadHistory' }
  /** Completes `count` store operations. No operation completes without a step. */
  | { type: 'run'; count: number }
  /** `fail` fails the next store operation if it is a write; `settle` completes all of them. */
  | { type: 'fail' | 'settle' | 'crash' };

/** What the repository has promised about one scan. Its title holds its revision number. */
interface ScanModel {
  id: string;
  secret: string | undefined;
  acknowledgedRevision: number | null;
  deletion: 'none' | 'requested' | 'acknowledged';
}

interface BlockedOperation {
  isWrite: boolean;
  resolve(): void;
  reject(error: Error): void;
}

/** Drives a repository with overlapping calls, and checks the stores after every crash. */
export class ScanSimulation {
  private readonly models: ScanModel[] = [];
  private blockedOperations: BlockedOperation[] = [];
  private device = this.interceptOperations(createTestDevice());
  private revision = 0;
  private readonly unexpectedErrors: unknown[] = [];

  async runStep(step: Step): Promise<void> {
    if (step.type === 'run') await this.completeOperations(step.count);
    else if (step.type === 'settle') await this.completeOperations(Infinity);
    else if (step.type === 'fail') this.failNextWrite();
    else if (step.type === 'crash') await this.simulateCrash();
    else {
      this.callRepository(step).catch((error: unknown) => {
        const isExpected = error instanceof StorageError && error.cause === INJECTED_ERROR;
        if (!isExpected) this.unexpectedErrors.push(error);
      });
    }
    await flushMicrotasks();
  }

  /** Asserts the guarantees on a restarted copy of the stores. */
  async verifyRestart(): Promise<void> {
    expect(this.unexpectedErrors).toEqual([]);
    const device = await restartDevice(this.device);
    const scans: Scan[] = [];
    const secrets: string[] = [];
    for (const { id, secret, acknowledgedRevision, deletion } of this.models) {
      const state = await device.repository.loadScan(id);
      if (state.status !== 'ready') {
        expect(deletion !== 'none' || acknowledgedRevision === null).toBe(true);
        expect([...device.keyValueStore.items].join()).not.toContain(id);
        continue;
      }
      expect(deletion).not.toBe('acknowledged');
      expect(Number(state.scan.title)).toBeGreaterThanOrEqual(acknowledgedRevision ?? 0);
      scans.push(state.scan);
      if (secret !== undefined) secrets.push(secret);
    }
    expect(device.repository.getHistoryState()).toEqual({
      status: 'complete',
      summaries: scans.map(summariseScan).reverse(),
      unreadableCount: 0,
    });
    expect(new Set(device.fileStore.files.keys())).toEqual(
      new Set(scans.flatMap(listScanFilePaths)),
    );
    expect(new Set(device.secretStore.secrets.values())).toEqual(new Set(secrets));
  }

  private interceptOperations(device: TestDevice): TestDevice {
    for (const store of [device.keyValueStore, device.fileStore, device.secretStore]) {
      store.setInterceptor(
        ({ isWrite }) =>
          new Promise((resolve, reject) =>
            this.blockedOperations.push({ isWrite, resolve, reject }),
          ),
      );
    }
    return device;
  }

  private async completeOperations(count: number): Promise<void> {
    for (let index = 0; index < count && this.blockedOperations.length > 0; index += 1) {
      this.blockedOperations.shift()?.resolve();
      await flushMicrotasks();
    }
  }

  private failNextWrite(): void {
    if (this.blockedOperations[0]?.isWrite) this.blockedOperations.shift()?.reject(INJECTED_ERROR);
  }

  private async simulateCrash(): Promise<void> {
    await this.verifyRestart();
    this.blockedOperations = [];
    this.device = this.interceptOperations(reopenDevice(this.device));
  }

  private async callRepository(step: Step): Promise<void> {
    const { repository } = this.device;
    if (step.type === 'create') return this.createScan(step.hasSecret);
    if (step.type === 'clear') return this.trackDeletion([...this.models], repository.clearScans());
    if (step.type === 'loadHistory') await repository.loadHistory();
    if (!('scanIndex' in step)) return;

    const model = this.models.at(-1 - (step.scanIndex % this.models.length));
    if (model === undefined) return;
    const { id } = model;
    if (step.type === 'delete') return this.trackDeletion([model], repository.deleteScan(id));
    if (step.type === 'edit') return this.updateScan(model, {});
    if (step.type === 'flush') return this.trackWrite(model, repository.flushScan(id));
    const pdfPath = await importFile(this.device, id, `${++this.revision}/Document.pdf`);
    await this.updateScan(model, { pdfPath });
  }

  private async createScan(hasSecret: boolean): Promise<void> {
    const revision = ++this.revision;
    const id = `id-${revision}-`;
    const secret = hasSecret ? `secret-${revision}` : undefined;
    const model: ScanModel = { id, secret, acknowledgedRevision: null, deletion: 'none' };
    this.models.push(model);
    await importFile(this.device, id, 'photo.jpg');
    const createdAt = new Date(revision).toISOString();
    const scan = buildTextScan(id, { title: String(revision), createdAt });
    await this.trackWrite(model, this.device.repository.createScan(scan, secret));
  }

  private async updateScan(model: ScanModel, fields: Partial<Scan>): Promise<void> {
    let revision: number | null = null;
    await this.device.repository.updateScan(model.id, (scan) => {
      revision = ++this.revision;
      return createPatch({ ...fields, title: String(revision) })(scan);
    });
    model.acknowledgedRevision = revision ?? model.acknowledgedRevision;
  }

  /** Records that the revision that is visible now is durable once `write` resolves. */
  private async trackWrite(model: ScanModel, write: Promise<void>): Promise<void> {
    const state = this.device.repository.getScanState(model.id);
    await write;
    if (state.status === 'ready') model.acknowledgedRevision = Number(state.scan.title);
  }

  private async trackDeletion(models: ScanModel[], deletion: Promise<void>): Promise<void> {
    for (const model of models) {
      if (model.deletion === 'none') model.deletion = 'requested';
    }
    await deletion;
    for (const model of models) model.deletion = 'acknowledged';
  }
}
