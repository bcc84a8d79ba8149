import type { ImportInput } from '../import/importOptions';
import { ImportError } from '../import/importReport';
import type { ProductRecord } from '../import/records';
import { readJsonLines, toJsonObject, type JsonObject } from '../input/readJsonLines';
import { readTable } from '../input/readTable';
import { parseBarcode } from '../values/barcode';
import { dropImpossibleAmounts, parseAmount } from '../values/nutrition';
import { parseHttpUrl, parseText } from '../values/text';
import { OFF_NUTRIENT_NAMES, readOffNutrition, readOffServing } from './offNutrition';

const IMAGE_BASE_URL = 'https://images.openfoodfacts.org/images/products';
const IMAGE_PATH_CODE_LENGTH = 13;

/** The export's columns have the names of the JSON fields, with the nutrients not nested. */
const EXPORT_COLUMNS = [
  'code',
  'product_name',
  'generic_name',
  'brands',
  'serving_size',
  'serving_quantity',
  'serving_quantity_unit',
  'last_modified_t',
  'image_front_url',
  'image_url',
  ...OFF_NUTRIENT_NAMES.map((name) => `${name}_100g`),
];

function readName(product: JsonObject): string | null {
  const mainName =
    parseText(product.product_name) ??
    parseText(product[`product_name_${String(product.lang)}`]) ??
    parseText(product.product_name_en);
  if (mainName !== null) return mainName;
  const otherNames = Object.keys(product)
    .filter((key) => /^product_name_[a-z]{2}$/.test(key))
    .sort()
    .map((key) => parseText(product[key]));
  return otherNames.find((name) => name !== null) ?? parseText(product.generic_name);
}

function readImageUrl(product: JsonObject, code: string): string | null {
  const statedUrl = parseHttpUrl(product.image_front_url) ?? parseHttpUrl(product.image_url);
  if (statedUrl !== null) return statedUrl;

  const images = toJsonObject(product.images);
  const selectedFronts = toJsonObject(toJsonObject(images.selected).front);
  for (const language of [String(product.lang), 'en', ...Object.keys(selectedFronts)]) {
    const revision = Number(
      toJsonObject(selectedFronts[language] ?? images[`front_${language}`]).rev,
    );
    if (!Number.isInteger(revision)) continue;
    const directory = code
      .padStart(IMAGE_PATH_CODE_LENGTH, '0')
      .replace(/^(...)(...)(...)/, '$1/$2/$3/');
    return parseHttpUrl(`${IMAGE_BASE_URL}/${directory}/front_${language}.${revision}.400.jpg`);
  }
  return null;
}

function parseProduct(
  product: JsonObject,
  lineNumber: number,
  { report }: ImportInput,
): ProductRecord | null {
  return report.parseRow(lineNumber, () => {
    const code = String(product.code ?? '').trim();
    return {
      lineNumber,
      revision: parseAmount(product.last_modified_t) || 0,
      gtin: parseBarcode(code),
      name: readName(product),
      brand: parseText(parseText(product.brands)?.split(',').find(parseText)),
      serving: readOffServing(product),
      nutrition: dropImpossibleAmounts(readOffNutrition(product), report, lineNumber),
      imageUrl: readImageUrl(product, code),
    };
  });
}

export async function* readOffJsonl(input: ImportInput): AsyncGenerator<ProductRecord> {
  let isFirstRecord = true;
  for await (const { lineNumber, record } of readJsonLines(input)) {
    if (isFirstRecord && record?.code === undefined) {
      throw new ImportError(
        `${input.path} lacks these fields: code, product_name. ` +
          'Expected one JSON object a line. Check --format.',
      );
    }
    isFirstRecord = false;
    if (record === null) {
      input.report.skipRow('the line is not a JSON object', lineNumber);
      continue;
    }
    const product = parseProduct(record, lineNumber, input);
    if (product !== null) yield product;
  }
}

export async function* readOffCsv(input: ImportInput): AsyncGenerator<ProductRecord> {
  const rows = readTable(input, {
    columns: Object.fromEntries(EXPORT_COLUMNS.map((name) => [name, [name]])),
    requiredColumns: ['code', 'product_name'],
    hasUnquotedTabFields: true,
  });
  for await (const { lineNumber, values } of rows) {
    const product = parseProduct({ ...values, nutriments: values }, lineNumber, input);
    if (product !== null) yield product;
  }
}
