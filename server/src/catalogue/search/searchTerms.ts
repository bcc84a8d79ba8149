import { foldText } from './foldText';

export function extractOfferTerms(title: string, brand: string | null): string[] {
  return foldText(`${title} ${brand ?? ''}`).split(' ');
}
