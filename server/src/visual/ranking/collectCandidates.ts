import type { QueryExecutor } from '../../database/connectDatabase';
import type { PhotoAnalysis } from '../analysePhoto';
import type { ProductIdentity } from '../index/candidateRepository';
import type { LoadedIndex } from '../index/indexCache';
import type { PackAlignment, Template } from '../keypoints/alignPacks';
import { compareText } from '../text/compareText';
import { collectGenericEvidence, collectProductEvidence, type Evidence } from './evidence';
import { shortlistProducts } from './shortlistProducts';

/** A catalogue product, or a generic name, which has no GTIN, brand or image. */
export interface Candidate extends ProductIdentity {
  evidence: Evidence;
}

export interface SearchContext {
  database: QueryExecutor;
  index: LoadedIndex | null;
  alignPacks(photo: Template, packs: Template[]): Promise<(PackAlignment | null)[]>;
}

/** Loose goods have no printed design for keypoints to match. */
function isPackaged({ gtin, brand }: ProductIdentity): boolean {
  return gtin !== null || brand !== null;
}

/** Lists what `photo` may show, with the evidence for each candidate. */
export async function collectCandidates(
  { database, index, alignPacks }: SearchContext,
  photo: PhotoAnalysis,
): Promise<Candidate[]> {
  const shortlist = await shortlistProducts(database, index, photo);
  const products = shortlist.map(({ product }) => product);
  const textAgreements = compareText(photo.words, products);
  const templates = products.filter(isPackaged).flatMap(({ template }) => template ?? []);
  const alignments = templates.length === 0 ? [] : await alignPacks(photo.template, templates);
  const photoSimilarities = shortlist.flatMap(({ appearance }) =>
    appearance?.viewKind === 'photos' ? appearance.similarity : [],
  );

  const productCandidates = shortlist.map(({ product, appearance }, productIndex) => {
    const { gtin, name, brand, imageId, template } = product;
    const evidence = collectProductEvidence({
      isPackaged: isPackaged(product),
      appearance,
      bestPhotoSimilarity: Math.max(0, ...photoSimilarities),
      alignment: template && (alignments[templates.indexOf(template)] ?? null),
      text: textAgreements[productIndex]!,
    });
    return { gtin, name, brand, imageId, evidence };
  });
  const genericCandidates = photo.genericNames.map(({ name, probability }) => ({
    gtin: null,
    name,
    brand: null,
    imageId: null,
    evidence: collectGenericEvidence(probability),
  }));
  return [...productCandidates, ...genericCandidates];
}
