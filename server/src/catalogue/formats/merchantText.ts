import type { ImportInput } from '../import/importOptions';
import { RowError } from '../import/importReport';
import { readTable } from '../input/readTable';
import { MERCHANT_ATTRIBUTES, type MerchantItem, type ShippingRate } from './merchantItem';

/** `shipping`, or with the order of its sub-attributes: `shipping(country:price)`. */
const SHIPPING_HEADER_PATTERN = /^shipping_?(?:\((.*)\))?$/;

/** A comma separates rates, unless it is between digits. */
const RATE_SEPARATOR_PATTERN = /(?<!\d),|,(?!\d)/;

const DEFAULT_ATTRIBUTE_ORDER = ['country', 'region', 'service', 'price'];

/** Without an order in the header, a short value still ends with its price: `US:4.99 USD`. */
function getDefaultOrder(partCount: number): string[] {
  const pricePosition = Math.min(partCount, DEFAULT_ATTRIBUTE_ORDER.length) - 1;
  return [...DEFAULT_ATTRIBUTE_ORDER.slice(0, pricePosition), 'price'];
}

function parseShippingRate(text: string, declaredOrder: string[] | undefined): ShippingRate {
  const parts = text.split(':');
  const order = declaredOrder ?? getDefaultOrder(parts.length);
  // Further parts are handling and transit times, which are whole days.
  if (!parts.slice(order.length).every((part) => /^\s*\d*\s*$/.test(part))) {
    throw new RowError('the shipping value has more parts than its header names', text);
  }
  const rate: ShippingRate = {};
  for (const [index, name] of order.entries()) rate[name] = parts[index]?.trim();
  return rate;
}

interface ShippingColumn {
  index: number;
  order: string[] | undefined;
}

function findShippingColumns(headerNames: string[]): ShippingColumn[] {
  return headerNames.flatMap((name, index) => {
    const match = SHIPPING_HEADER_PATTERN.exec(name);
    const order = match?.[1]?.split(':').map((part) => part.replace(/^_|_$/g, ''));
    return match === null ? [] : [{ index, order }];
  });
}

export async function* readMerchantText(input: ImportInput): AsyncGenerator<MerchantItem> {
  const rows = readTable(input, {
    columns: MERCHANT_ATTRIBUTES,
    requiredColumns: ['title', 'link', 'price'],
  });
  let shippingColumns: ShippingColumn[] | undefined;
  for await (const { lineNumber, values, headerNames, cells } of rows) {
    const columns = (shippingColumns ??= findShippingColumns(headerNames));
    const shippingRates = input.report.parseRow(lineNumber, () =>
      columns.flatMap(({ index, order }) =>
        (cells[index] ?? '')
          .split(RATE_SEPARATOR_PATTERN)
          .filter((text) => text.trim() !== '')
          .map((text) => parseShippingRate(text, order)),
      ),
    );
    if (shippingRates !== null) yield { lineNumber, values, shippingRates };
  }
}
