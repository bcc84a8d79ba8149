import type { ImportInput } from '../import/importOptions';
import { ImportError } from '../import/importReport';
import type { OfferRecord } from '../import/records';
import { readPreview } from '../input/readText';
import { parseFeedItem } from './feedItem';
import type { ShippingRate } from './merchantItem';
import { readMerchantRss } from './merchantRss';
import { readMerchantText } from './merchantText';

/** A rate with one of these applies to a part of the country, so it is not the offer's delivery price. */
const AREA_ATTRIBUTES = ['region', 'postal_code', 'location_id', 'location_group_name'];

function getCountry(rate: ShippingRate): string {
  return rate.country?.toUpperCase() ?? '';
}

function selectDeliveryPrices(rates: ShippingRate[], country: string | undefined): string[] {
  return rates
    .filter((rate) => country === undefined || ['', country].includes(getCountry(rate)))
    .filter((rate) => AREA_ATTRIBUTES.every((name) => !rate[name]))
    .map((rate) => rate.price ?? '');
}

/** Reads a Google Merchant feed, as delimited text or as XML. */
export async function* readMerchantFeed(input: ImportInput): AsyncGenerator<OfferRecord> {
  const { retailer, report } = input;
  if (retailer === undefined) {
    throw new ImportError('A Merchant feed does not name its retailer. Set --retailer.');
  }
  const country = input.country?.toUpperCase();
  const isXml = (await readPreview(input)).trimStart().startsWith('<');
  const items = isXml ? readMerchantRss(input) : readMerchantText(input);

  const deliveryCountries = new Set<string>();
  const listCountries = (): string => [...deliveryCountries].sort().join(', ');
  for await (const { lineNumber, values, shippingRates } of items) {
    for (const rate of shippingRates) {
      if (rate.price && rate.country) deliveryCountries.add(getCountry(rate));
    }
    if (country === undefined && deliveryCountries.size > 1) {
      throw new ImportError(
        `The feed prices delivery for several countries (${listCountries()}). Set --country.`,
      );
    }
    const deliveryPrices = selectDeliveryPrices(shippingRates, country);
    const offer = report.parseRow(lineNumber, () =>
      parseFeedItem({ fields: values, lineNumber, retailer, deliveryPrices }, input),
    );
    if (offer !== null) yield offer;
  }

  if (country !== undefined && deliveryCountries.size > 0 && !deliveryCountries.has(country)) {
    report.addWarning(`the feed prices no delivery to ${country}`, `it names ${listCountries()}`);
  }
}
