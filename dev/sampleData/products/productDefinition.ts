export type PackShape = 'bottle' | 'box' | 'can' | 'carton' | 'jar' | 'pouch' | 'tin';

export type PackPattern = 'arch' | 'checks' | 'dots' | 'hills' | 'rays' | 'stripes' | 'waves';

export type PackMotif =
  | 'almonds'
  | 'apple'
  | 'blueberries'
  | 'bubbles'
  | 'cherries'
  | 'chilli'
  | 'chocolate'
  | 'coffee'
  | 'cookie'
  | 'drop'
  | 'fish'
  | 'grain'
  | 'hazelnuts'
  | 'honeycomb'
  | 'leaves'
  | 'lemon'
  | 'olives'
  | 'orange'
  | 'pasta'
  | 'peas'
  | 'strawberry'
  | 'tomato';

export interface PackDesign {
  shape: PackShape;
  pattern: PackPattern;
  motif: PackMotif;
  /** Background, text and pattern, then the contents that show through a jar or bottle. */
  colours: [background: string, text: string, pattern: string, contents?: string];
  /** Printed in place of the product's name. */
  title?: string;
}

/** Per 100 g or 100 ml. */
type NutritionFacts = [
  calories: number,
  fatG: number,
  carbsG: number,
  sugarG: number,
  proteinG: number,
  sodiumMg: number,
];

export type ShopId = 'harbor' | 'pantry' | 'corner' | 'maple';

export interface ProductDefinition {
  /** EAN-13. */
  barcode: string;
  brand: string;
  name: string;
  netContent: string;
  serving: [quantity: number, unit: 'g' | 'ml'];
  nutrition: NutritionFacts | null;
  /** US cents, for each shop that lists the product. */
  prices: Partial<Record<ShopId, number>>;
  outOfStockAt?: ShopId[];
  /** Null for a product without an image. */
  pack: PackDesign | null;
}
