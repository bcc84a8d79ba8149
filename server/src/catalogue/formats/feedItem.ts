import type { ImportInput } from '../import/importOptions';
import { RowError } from '../import/importReport';
import type { OfferRecord } from '../import/records';
import { foldText } from '../search/foldText';
import { parseBarcode } from '../values/barcode';
import { parsePrice, type PriceContext } from '../values/price';
import { parseSalePeriod } from '../values/salePeriod';
import { parseHttpUrl, parseText } from '../values/text';

const IN_STOCK_VALUES = new Set(
  '|1|y|yes|true|instock|available|limitedavailability|availablefororder'.split('|'),
);
const OUT_OF_STOCK_VALUES = new Set(
  '0|n|no|false|outofstock|soldout|unavailable|discontinued|preorder|backorder'.split('|'),
);
const NEW_CONDITIONS = new Set('|new|brand new|neu|neuf|nieuw|novo|nowy|nuevo|nuovo|ny'.split('|'));
const FREE_DELIVERY_PATTERN = /^free(?: (?:delivery|shipping))?$/i;

/** The texts of one item of any feed format. A field that is absent is the empty string. */
export interface FeedFields {
  id: string;
  title: string;
  link: string;
  imageLink: string;
  gtin: string;
  brand: string;
  condition: string;
  availability: string;
  price: string;
  currency: string;
  salePrice?: string;
  saleDates?: string;
}

interface FeedItem {
  lineNumber: number;
  retailer: string;
  fields: FeedFields;
  /** The prices of the delivery services that apply. */
  deliveryPrices: string[];
}

function parseAvailability(text: string): boolean {
  const value = text.toLowerCase().replace(/[\s_-]|\.0$/g, '');
  if (OUT_OF_STOCK_VALUES.has(value)) return false;
  if (IN_STOCK_VALUES.has(value)) return true;
  throw new RowError('the availability is not a known value', text);
}

function addCondition(title: string, conditionText: string): string {
  const condition = foldText(conditionText);
  const isStated =
    NEW_CONDITIONS.has(condition) || ` ${foldText(title)} `.includes(` ${condition} `);
  return isStated ? title : `${title} (${parseText(conditionText)?.toLowerCase()})`;
}

/** An offer with a faulty barcode is still found by its title. */
function parseOptionalBarcode(
  { fields, lineNumber }: FeedItem,
  { report }: ImportInput,
): string | null {
  if (fields.gtin === '') return null;
  try {
    // A Merchant feed separates an item's several GTINs with commas.
    return parseBarcode(fields.gtin.replace(/(?<=\d{8}),\s*\d{8}.*/, ''));
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    report.addWarning(error.reason, lineNumber, error.value);
    return null;
  }
}

function parseSale(
  fields: FeedFields,
  priceMinor: number,
  context: PriceContext,
): Pick<OfferRecord, 'salePriceMinor' | 'salePeriod'> {
  const noSale = { salePriceMinor: null, salePeriod: null };
  if (!fields.salePrice) return noSale;
  const { amountMinor, currency } = parsePrice('sale price', fields.salePrice, context);
  if (currency !== context.currency) {
    throw new RowError('the sale price is in another currency than the price', fields.salePrice);
  }
  // Shop systems write 0, or the regular price, for an item that is not on sale.
  if (amountMinor === 0 || amountMinor >= priceMinor) return noSale;
  const salePeriod = fields.saleDates ? parseSalePeriod(fields.saleDates) : null;
  return { salePriceMinor: amountMinor, salePeriod };
}

/** Returns the cheapest delivery price, or null if none is stated in the offer's currency. */
function parseDelivery(item: FeedItem, context: PriceContext, input: ImportInput): number | null {
  const amounts = item.deliveryPrices.flatMap((text) => {
    if (text === '') return [];
    if (FREE_DELIVERY_PATTERN.test(text)) return [0];
    const { amountMinor, currency } = parsePrice('delivery price', text, context);
    if (currency === context.currency) return [amountMinor];
    input.report.addWarning(
      'a delivery price in another currency was ignored',
      item.lineNumber,
      text,
    );
    return [];
  });
  return amounts.length === 0 ? null : Math.min(...amounts);
}

/** Validates `item`. Throws a `RowError` if it cannot be offered at a certain price. */
export function parseFeedItem(item: FeedItem, input: ImportInput): OfferRecord {
  const { fields } = item;
  const retailer = parseText(item.retailer);
  if (retailer === null) throw new RowError('no retailer; set --retailer');
  const productName = parseText(fields.title);
  if (productName === null) throw new RowError('no title');
  const url = parseHttpUrl(fields.link);
  if (url === null) throw new RowError('the link is not an http(s) URL', fields.link);

  const { decimalSeparator } = input;
  const { amountMinor, currency } = parsePrice('price', fields.price, {
    currency: fields.currency || input.currency,
    decimalSeparator,
  });
  if (amountMinor === 0) throw new RowError('the price is zero', fields.price);
  if (fields.currency !== '' && fields.currency.toUpperCase() !== currency) {
    throw new RowError('the price contradicts the currency column', fields.price);
  }
  const context = { currency, decimalSeparator };
  const { salePriceMinor, salePeriod } = parseSale(fields, amountMinor, context);

  return {
    lineNumber: item.lineNumber,
    retailer,
    sku: parseText(fields.id) ?? url,
    productName,
    title: addCondition(productName, fields.condition),
    brand: parseText(fields.brand),
    priceMinor: amountMinor,
    salePriceMinor,
    salePeriod,
    shippingMinor: parseDelivery(item, context, input),
    currency,
    url,
    inStock: parseAvailability(fields.availability),
    gtin: parseOptionalBarcode(item, input),
    imageUrl: parseHttpUrl(fields.imageLink),
  };
}
