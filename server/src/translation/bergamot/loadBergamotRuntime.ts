import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { compileFunction, createContext } from 'node:vm';

/** A C++ object in the WebAssembly heap, which is not garbage-collected. */
export interface NativeObject {
  delete(): void;
}

interface NativeVector<Item> extends NativeObject {
  push_back(item: Item): void;
  get(index: number): Item;
}

export interface AlignedMemory extends NativeObject {
  getByteArrayView(): Int8Array;
}

interface ResponseOptions {
  alignment: boolean;
  html: boolean;
  qualityScores: boolean;
}

interface NativeResponse extends NativeObject {
  getTranslatedText(): string;
}

export interface BlockingService {
  translate(
    model: NativeObject,
    texts: NativeVector<string>,
    options: NativeVector<ResponseOptions>,
  ): NativeVector<NativeResponse>;
}

/** The part of Bergamot's Emscripten bindings that the server uses. */
export interface BergamotRuntime {
  AlignedMemory: new (byteLength: number, alignment: number) => AlignedMemory;
  AlignedMemoryList: new () => NativeVector<AlignedMemory>;
  BlockingService: new (config: { cacheSize: number }) => BlockingService;
  TranslationModel: new (
    yamlConfig: string,
    model: AlignedMemory,
    shortlist: AlignedMemory,
    vocabularies: NativeVector<AlignedMemory>,
    qualityModel: null,
  ) => NativeObject;
  VectorResponseOptions: new () => NativeVector<ResponseOptions>;
  VectorString: new () => NativeVector<string>;
}

type WasmFunction = (...parameters: number[]) => number;
type WasmExports = Record<string, WasmFunction>;

// TypeScript declares this global only in its DOM library.
declare const WebAssembly: {
  instantiate(binary: Buffer, imports: object): Promise<{ instance: { exports: WasmExports } }>;
};

// The package's entry point fetches models from a hosted registry, so its engine is loaded directly.
const ENGINE_PATH = '@browsermt/bergamot-translator/worker/bergamot-translator-worker';

/** The engine imports matrix routines that only Firefox provides, and exports a fallback for each. */
const GEMM_FALLBACK_NAMES = {
  int8_prepare_a: 'int8PrepareAFallback',
  int8_prepare_b: 'int8PrepareBFallback',
  int8_prepare_b_from_transposed: 'int8PrepareBFromTransposedFallback',
  int8_prepare_b_from_quantized_transposed: 'int8PrepareBFromQuantizedTransposedFallback',
  int8_prepare_bias: 'int8PrepareBiasFallback',
  int8_multiply_and_add_bias: 'int8MultiplyAndAddBiasFallback',
  int8_select_columns_of_b: 'int8SelectColumnsOfBFallback',
};

function readEngineFile(extension: 'js' | 'wasm'): Promise<Buffer> {
  return readFile(createRequire(import.meta.url).resolve(`${ENGINE_PATH}.${extension}`));
}

async function instantiateEngine(binary: Buffer, imports: object): Promise<object> {
  const gemmImports = Object.entries(GEMM_FALLBACK_NAMES).map(([importName, exportName]) => [
    importName,
    (...parameters: number[]) => instance.exports[exportName]?.(...parameters),
  ]);
  const { instance } = await WebAssembly.instantiate(binary, {
    ...imports,
    wasm_gemm: Object.fromEntries(gemmImports),
  });
  return instance;
}

/** Creates an instance with its own heap, which is freed when the instance is garbage-collected. */
export async function loadBergamotRuntime(): Promise<BergamotRuntime> {
  const [glueCode, binary] = await Promise.all([readEngineFile('js'), readEngineFile('wasm')]);
  // The glue code writes its exports to the global object, so each instance has its own context.
  const parsingContext = createContext({ crypto, performance, TextDecoder });
  const runGlueCode = compileFunction(glueCode.toString(), ['Module'], { parsingContext });
  return new Promise((resolve, reject) => {
    const emscriptenModule: object = {
      // The engine's diagnostics may quote request text.
      print: () => {},
      printErr: () => {},
      instantiateWasm: (imports: object, receiveInstance: (instance: object) => void) => {
        instantiateEngine(binary, imports).then(receiveInstance).catch(reject);
      },
      onRuntimeInitialized: () => resolve(emscriptenModule as BergamotRuntime),
    };
    runGlueCode(emscriptenModule);
  });
}
