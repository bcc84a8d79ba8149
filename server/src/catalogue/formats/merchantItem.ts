import type { FeedFields } from './feedItem';

/** The attribute names of a Google Merchant feed, in text and in RSS. */
export const MERCHANT_ATTRIBUTES = {
  id: ['id'],
  title: ['title'],
  link: ['link'],
  imageLink: ['image_link'],
  gtin: ['gtin'],
  brand: ['brand'],
  condition: ['condition'],
  availability: ['availability'],
  price: ['price'],
  currency: ['currency'],
  salePrice: ['sale_price'],
  saleDates: ['sale_price_effective_date'],
} satisfies Record<keyof FeedFields, string[]>;

export type MerchantField = keyof typeof MERCHANT_ATTRIBUTES;

/** The sub-attributes of one `shipping` value by name: country, region, price and so on. */
export type ShippingRate = Partial<Record<string, string>>;

export interface MerchantItem {
  lineNumber: number;
  values: Record<MerchantField, string>;
  shippingRates: ShippingRate[];
}
