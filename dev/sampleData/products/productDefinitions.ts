import { DRINKS } from './drinks';
import { HOUSEHOLD } from './household';
import { PANTRY } from './pantry';
import type { ProductDefinition } from './productDefinition';
import { SNACKS } from './snacks';
import { SPREADS } from './spreads';

/**
 * Two real products with their label facts, and invented products whose barcodes have the GS1
 * prefix 952, which is reserved for examples. Every price is invented.
 */
export const PRODUCT_DEFINITIONS: readonly ProductDefinition[] = [
  ...DRINKS,
  ...SPREADS,
  ...PANTRY,
  ...SNACKS,
  ...HOUSEHOLD,
];

export function getProductDefinition(barcode: string): ProductDefinition {
  const definition = PRODUCT_DEFINITIONS.find((candidate) => candidate.barcode === barcode);
  if (definition === undefined) throw new Error(`No sample product has barcode ${barcode}.`);
  return definition;
}
