import { formatDirection, type Direction, type Language } from '../engine';
import { createBergamotService } from './createBergamotService';
import { GEMM_PRECISIONS, type BergamotModel, type ModelFiles } from './modelFiles';

const PROBES: Record<Language, { sentence: string; keyword: string }> = {
  ca: { sentence: 'Els nens beuen aigua cada dia.', keyword: 'aigua' },
  de: { sentence: 'Die Kinder trinken jeden Tag Wasser.', keyword: 'Wasser' },
  en: { sentence: 'The children drink water every day.', keyword: 'water' },
  es: { sentence: 'Los niños beben agua todos los días.', keyword: 'agua' },
  fr: { sentence: "Les enfants boivent de l'eau tous les jours.", keyword: 'eau' },
  gl: { sentence: 'Os nenos beben auga todos os días.', keyword: 'auga' },
  it: { sentence: 'I bambini bevono acqua ogni giorno.', keyword: 'acqua' },
  pt: { sentence: 'As crianças bebem água todos os dias.', keyword: 'água' },
};

async function canTranslateProbe(model: BergamotModel, { from, to }: Direction): Promise<boolean> {
  const service = await createBergamotService();
  try {
    const translations = service.translateSegments(service.loadModel(model), [
      PROBES[from].sentence,
    ]);
    return translations.some((translation) => translation.includes(PROBES[to].keyword));
  } catch {
    // The engine aborts on a model that it does not support.
    return false;
  }
}

/** Returns the model with the first precision at which it translates a probe sentence correctly. */
export async function probeModel(files: ModelFiles, direction: Direction): Promise<BergamotModel> {
  for (const gemmPrecision of GEMM_PRECISIONS) {
    const model = { ...files, gemmPrecision };
    if (await canTranslateProbe(model, direction)) return model;
  }
  throw new Error(`The ${formatDirection(direction)} model did not translate the probe sentence.`);
}
