import type { ImportInput } from '../import/importOptions';
import { ImportError, RowError } from '../import/importReport';
import type { OfferRecord } from '../import/records';
import { readTable } from '../input/readTable';
import { parseFeedItem } from './feedItem';

/** The publisher file's names, then the advertiser file's. `aw_deep_link` tracks the user. */
const COLUMNS = {
  merchant: ['merchant_name'],
  id: ['merchant_product_id', 'product_id', 'aw_product_id'],
  title: ['product_name'],
  link: ['merchant_deep_link', 'deep_link'],
  imageLink: ['merchant_image_url', 'image_url'],
  gtin: ['ean', 'upc', 'product_GTIN', 'isbn'],
  brand: ['brand_name'],
  condition: ['condition'],
  availability: ['in_stock'],
  isForSale: ['is_for_sale'],
  price: ['search_price', 'price'],
  currency: ['currency'],
  deliveryCost: ['delivery_cost'],
};

/** Reads an Awin publisher or advertiser file. A publisher file can hold several merchants. */
export async function* readAwinFeed(input: ImportInput): AsyncGenerator<OfferRecord> {
  const rows = readTable(input, { columns: COLUMNS, requiredColumns: ['title', 'link', 'price'] });
  let firstMerchant = '';
  for await (const { lineNumber, values } of rows) {
    const offer = input.report.parseRow(lineNumber, () => {
      if (/^(?:0|no|false)$/i.test(values.isForSale)) throw new RowError('not for sale');
      const item = {
        fields: values,
        lineNumber,
        retailer: input.retailer ?? values.merchant,
        deliveryPrices: [values.deliveryCost],
      };
      return parseFeedItem(item, input);
    });
    if (offer === null) continue;

    firstMerchant ||= values.merchant;
    if (input.retailer !== undefined && ![firstMerchant, ''].includes(values.merchant)) {
      throw new ImportError(
        `The feed names several merchants (${firstMerchant}, ${values.merchant}). Omit --retailer.`,
      );
    }
    yield offer;
  }
}
