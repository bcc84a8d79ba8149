type Dimension = 'content' | 'storage' | 'count';

export interface Quantity {
  dimension: Dimension;
  /** In grams or millilitres, in gigabytes, or in items. */
  value: number;
  /** The relative difference within which another value is the same size. */
  tolerance: number;
}

const METRIC_TOLERANCE = 0.01;
/** Packs round the conversion, and "oz" can mean a weight or a volume. */
const IMPERIAL_TOLERANCE = 0.05;

/** Grams and millilitres are one dimension, because retailers state either for the same pack. */
const UNIT_GROUPS: [spellings: string, Dimension, factor: number, tolerance: number][] = [
  ['g gr grs gram grams gramm gramos grammes ml', 'content', 1, METRIC_TOLERANCE],
  ['cl', 'content', 10, METRIC_TOLERANCE],
  [
    'kg kilo l lt lts ltr litre litres liter liters litro litros',
    'content',
    1_000,
    METRIC_TOLERANCE,
  ],
  ['oz onz ounce ounces', 'content', 28.35, IMPERIAL_TOLERANCE],
  ['floz', 'content', 29.57, IMPERIAL_TOLERANCE],
  ['lb lbs', 'content', 453.6, IMPERIAL_TOLERANCE],
  ['gb', 'storage', 1, 0],
  ['tb', 'storage', 1_000, 0],
  ['pack pk ct count pc pcs pieces un und uds unidades stk stuck', 'count', 1, 0],
];

const UNITS = new Map(
  UNIT_GROUPS.flatMap(([spellings, dimension, factor, tolerance]) =>
    spellings.split(' ').map((unit) => [unit, { dimension, factor, tolerance }] as const),
  ),
);

/** "400g", "1,5 kg", "6-pack", "6 x 330 ml", "330 ml x 6" or "pack of 6". */
const QUANTITY_PATTERN = new RegExp(
  String.raw`(?:\b|(?<=[a-z]{4}))(?:(\d+) ?[x×] ?)?(\d+(?:[.,]\d+)?)[ -]?(fl\.? ?oz|${[...UNITS.keys()].join('|')})` +
    String.raw`(?: ?[x×] ?(\d+))?\b|\b(?:pack|case|box|set|lot) (?:of|de) (\d+)\b`,
  'g',
);

/** Separates the quantities of `foldedText`, which keeps its punctuation, from its other text. */
export function extractQuantities(foldedText: string): { quantities: Quantity[]; rest: string } {
  const quantities: Quantity[] = [];
  const rest = foldedText.replace(QUANTITY_PATTERN, (_match, ...groups: (string | undefined)[]) => {
    const [leadingCount, amount = '', unitText = '', trailingCount, packCount] = groups;
    const count = leadingCount ?? trailingCount ?? packCount;
    if (count !== undefined)
      quantities.push({ dimension: 'count', value: Number(count), tolerance: 0 });

    const unit = UNITS.get(unitText.replace(/[. ]/g, ''));
    if (unit !== undefined) {
      const { dimension, factor, tolerance } = unit;
      // No pack is labelled in thousandths of a gram, so "1.500 g" has a thousands separator.
      const digits = factor === 1 ? amount.replace(/[.,](?=\d{3}$)/, '') : amount;
      quantities.push({ dimension, value: Number(digits.replace(',', '.')) * factor, tolerance });
    }
    return ' ';
  });
  return { quantities, rest };
}

export function isSameQuantity(left: Quantity, right: Quantity): boolean {
  const maxDifference = left.value * Math.max(left.tolerance, right.tolerance);
  return left.dimension === right.dimension && Math.abs(left.value - right.value) <= maxDifference;
}

/** Returns whether the title is for another size than the label states. */
export function hasQuantityConflict(label: Quantity[], title: Quantity[]): boolean {
  const isCount = (quantity: Quantity): boolean => quantity.dimension === 'count';
  const singleItem: Quantity = { dimension: 'count', value: 1, tolerance: 0 };
  // A stated content without a count is one item: "330 ml" is not "6 x 330 ml".
  const addImpliedCount = (quantities: Quantity[]): Quantity[] =>
    quantities.length === 0 || quantities.some(isCount) ? quantities : [...quantities, singleItem];

  const labelQuantities = addImpliedCount(label);
  const titleQuantities = addImpliedCount(title);
  return labelQuantities.some(({ dimension }) => {
    const stated = titleQuantities.filter((quantity) => quantity.dimension === dimension);
    const isMatched = stated.some((quantity) =>
      labelQuantities.some((other) => isSameQuantity(quantity, other)),
    );
    return stated.length > 0 && !isMatched;
  });
}
