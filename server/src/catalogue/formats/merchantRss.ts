import { SaxesParser, type SaxesTagNS } from 'saxes';

import type { ImportInput } from '../import/importOptions';
import { ImportError } from '../import/importReport';
import { readText } from '../input/readText';
import {
  MERCHANT_ATTRIBUTES,
  type MerchantField,
  type MerchantItem,
  type ShippingRate,
} from './merchantItem';

const GOOGLE_NAMESPACE = 'http://base.google.com/ns/1.0';
const ITEM_ELEMENT_NAMES = ['item', 'entry'];

/** An element inside an item. */
interface XmlElement {
  tag: SaxesTagNS;
  text: string;
  children: XmlElement[];
}

/** Prefers `g:<name>` to `<name>`, and ignores other namespaces, such as `media:title`. */
function findChildren(parent: XmlElement, name: string): XmlElement[] {
  const children = parent.children.filter(({ tag }) => tag.local === name);
  const googleChildren = children.filter(({ tag }) => tag.uri.includes('base.google.com'));
  return googleChildren.length > 0 ? googleChildren : children.filter(({ tag }) => !tag.prefix);
}

function getText(element: XmlElement | undefined): string {
  // An Atom link has its URL in an attribute.
  return element?.text.trim() || (element?.tag.attributes.href?.value ?? '');
}

function convertShippingRate(shipping: XmlElement): ShippingRate {
  return Object.fromEntries(shipping.children.map((child) => [child.tag.local, getText(child)]));
}

function convertItem(item: XmlElement, lineNumber: number): MerchantItem {
  const entries = Object.entries(MERCHANT_ATTRIBUTES).map(([field, names]) => [
    field,
    getText(names.flatMap((name) => findChildren(item, name))[0]),
  ]);
  return {
    lineNumber,
    values: Object.fromEntries(entries) as Record<MerchantField, string>,
    shippingRates: findChildren(item, 'shipping').map(convertShippingRate),
  };
}

/** Streams the items of an RSS or Atom feed. Only one chunk's items are in memory at a time. */
export async function* readMerchantRss(input: ImportInput): AsyncGenerator<MerchantItem> {
  const parser = new SaxesParser({ xmlns: true, additionalNamespaces: { g: GOOGLE_NAMESPACE } });
  const openElements: XmlElement[] = [];
  const completeItems: MerchantItem[] = [];
  let itemLineNumber = 0;

  function appendText(text: string): void {
    const element = openElements.at(-1);
    if (element !== undefined) element.text += text;
  }
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', (tag) => {
    if (openElements.length === 0) {
      if (!ITEM_ELEMENT_NAMES.includes(tag.local)) return;
      itemLineNumber = parser.line;
    }
    const element = { tag, text: '', children: [] };
    openElements.at(-1)?.children.push(element);
    openElements.push(element);
  });
  parser.on('closetag', () => {
    const element = openElements.pop();
    if (element !== undefined && openElements.length === 0) {
      completeItems.push(convertItem(element, itemLineNumber));
    }
  });
  parser.on('error', (error) => {
    throw new ImportError(`${input.path} is truncated or malformed XML, at ${error.message}`);
  });

  for await (const chunk of readText(input)) {
    // XML allows nothing before its declaration, but shop systems often write a blank line there.
    parser.write(parser.position === 0 ? chunk.trimStart() : chunk);
    yield* completeItems.splice(0);
  }
  parser.close();
  if (itemLineNumber === 0) {
    throw new ImportError(`${input.path} lacks <item> elements with title, link and price.`);
  }
}
