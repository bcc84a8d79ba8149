import { loadBergamotRuntime, type AlignedMemory, type NativeObject } from './loadBergamotRuntime';
import type { BergamotModel } from './modelFiles';

const WEIGHTS_ALIGNMENT_BYTES = 256;
const DEFAULT_ALIGNMENT_BYTES = 64;

const DECODER_CONFIG = {
  'beam-size': 1,
  normalize: 1,
  'word-penalty': 0,
  'cpu-threads': 0,
  'skip-cost': true,
  quiet: true,
  'quiet-translation': true,
  'max-length-break': 128,
  'max-length-factor': 2,
  // Small batches waste less time on padding, and have a shorter vocabulary shortlist.
  'mini-batch-words': 256,
  workspace: 128,
};

/** After a method has thrown, the WebAssembly heap is undefined and the service is unusable. */
export interface BergamotService {
  loadModel(model: BergamotModel): NativeObject;
  translateSegments(loadedModel: NativeObject, segments: string[]): string[];
}

export async function createBergamotService(): Promise<BergamotService> {
  const runtime = await loadBergamotRuntime();
  // A cache would retain request text.
  const blockingService = new runtime.BlockingService({ cacheSize: 0 });

  function copyToHeap(bytes: Buffer, alignment = DEFAULT_ALIGNMENT_BYTES): AlignedMemory {
    const memory = new runtime.AlignedMemory(bytes.byteLength, alignment);
    memory.getByteArrayView().set(new Int8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength));
    return memory;
  }

  function loadModel(model: BergamotModel): NativeObject {
    const vocabularies = new runtime.AlignedMemoryList();
    for (const bytes of model.vocabularies) vocabularies.push_back(copyToHeap(bytes));
    return new runtime.TranslationModel(
      // JSON is valid YAML.
      JSON.stringify({ ...DECODER_CONFIG, 'gemm-precision': model.gemmPrecision }),
      copyToHeap(model.weights, WEIGHTS_ALIGNMENT_BYTES),
      copyToHeap(model.shortlist),
      vocabularies,
      null,
    );
  }

  function translateSegments(loadedModel: NativeObject, segments: string[]): string[] {
    const texts = new runtime.VectorString();
    const options = new runtime.VectorResponseOptions();
    for (const segment of segments) {
      texts.push_back(segment);
      options.push_back({ alignment: false, html: false, qualityScores: false });
    }
    const responses = blockingService.translate(loadedModel, texts, options);
    const translations = segments.map((_, index) => {
      const response = responses.get(index);
      const translation = response.getTranslatedText();
      response.delete();
      return translation;
    });
    for (const vector of [texts, options, responses]) vector.delete();
    return translations;
  }

  return { loadModel, translateSegments };
}
