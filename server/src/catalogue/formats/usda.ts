import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { ImportSession } from '../../database/importSession';
import type { ImportInput } from '../import/importOptions';
import { ImportError, RowError } from '../import/importReport';
import type { ProductRecord } from '../import/records';
import { readTable } from '../input/readTable';
import type { TableLayout } from '../input/tableHeader';
import { parseBarcode } from '../values/barcode';
import {
  createServing,
  dropImpossibleAmounts,
  parseAmount,
  type Serving,
} from '../values/nutrition';
import { parseText } from '../values/text';
import { joinUsdaTables, stageUsdaTable, USDA_NUTRIENT_IDS } from './usdaRepository';

const FILE_NAMES = ['branded_food.csv', 'food.csv', 'food_nutrient.csv'] as const;
type FileName = (typeof FILE_NAMES)[number];

/** MG and IU also occur, with quantities that are not in those units. They give no serving. */
const SERVING_UNITS: Partial<Record<string, Serving['unit']>> = {
  g: 'g',
  gm: 'g',
  grm: 'g',
  ml: 'ml',
  mlt: 'ml',
};

const IMPORTED_NUTRIENT_IDS = new Set<number>(Object.values(USDA_NUTRIENT_IDS));

function findFile(directory: string, fileName: FileName): string | undefined {
  return [fileName, `${fileName}.gz`].map((name) => join(directory, name)).find(existsSync);
}

function parseFoodId(text: string): number {
  if (!/^\d{1,9}$/.test(text)) throw new RowError('the fdc_id is not a number', text);
  return Number(text);
}

/** Streams the rows of one file through `parseValues`, which returns null to ignore a row. */
async function* readFile<Column extends string, Row>(
  input: ImportInput,
  fileName: FileName,
  layout: TableLayout<Column>,
  parseValues: (values: Record<Column, string>, lineNumber: number) => Row | null,
): AsyncGenerator<Row> {
  const fileInput = { ...input, path: findFile(input.path, fileName) ?? fileName };
  const describeLine = (lineNumber: number): string => `${fileName} line ${lineNumber}`;
  for await (const { lineNumber, values } of readTable(fileInput, layout, describeLine)) {
    const row = input.report.parseRow(describeLine(lineNumber), () =>
      parseValues(values, lineNumber),
    );
    if (row !== null) yield row;
  }
}

async function stageBrandedFoods(session: ImportSession, input: ImportInput): Promise<void> {
  const columns = {
    id: ['fdc_id'],
    gtin: ['gtin_upc'],
    brand: ['brand_name', 'brand_owner'],
    size: ['serving_size'],
    unit: ['serving_size_unit'],
  };
  const layout = { columns, requiredColumns: ['id', 'gtin'] } as const;
  const rows = readFile(input, 'branded_food.csv', layout, (values, lineNumber) => {
    const unit = SERVING_UNITS[values.unit.toLowerCase()];
    const serving = unit === undefined ? null : createServing(parseAmount(values.size), unit);
    return {
      fdc_id: parseFoodId(values.id),
      line_number: lineNumber,
      gtin: parseBarcode(values.gtin),
      brand: parseText(values.brand),
      serving_quantity: serving?.quantity ?? null,
      serving_unit: serving?.unit ?? null,
    };
  });
  await stageUsdaTable(session, 'usda_branded_foods', rows);
}

async function stageFoods(session: ImportSession, input: ImportInput): Promise<void> {
  const columns = { id: ['fdc_id'], name: ['description'], date: ['publication_date'] };
  const layout = { columns, requiredColumns: ['id', 'name', 'date'] } as const;
  const rows = readFile(input, 'food.csv', layout, (values) => {
    const publicationTime = /^\d{4}-\d{2}-\d{2}/.test(values.date) ? Date.parse(values.date) : NaN;
    if (values.date !== '' && Number.isNaN(publicationTime)) {
      throw new RowError('the publication_date is not YYYY-MM-DD', values.date);
    }
    return {
      fdc_id: parseFoodId(values.id),
      name: parseText(values.name),
      publication_time: publicationTime || 0,
    };
  });
  await stageUsdaTable(session, 'usda_foods', rows);
}

async function stageNutrients(session: ImportSession, input: ImportInput): Promise<void> {
  const columns = { id: ['fdc_id'], nutrientId: ['nutrient_id'], amount: ['amount'] };
  const layout = { columns, requiredColumns: ['id', 'nutrientId', 'amount'] } as const;
  const rows = readFile(input, 'food_nutrient.csv', layout, (values) => {
    const nutrientId = Number(values.nutrientId);
    if (!IMPORTED_NUTRIENT_IDS.has(nutrientId)) return null;
    return {
      fdc_id: parseFoodId(values.id),
      nutrient_id: nutrientId,
      amount: parseAmount(values.amount),
    };
  });
  await stageUsdaTable(session, 'usda_nutrients', rows);
}

/**
 * Reads a FoodData Central Branded Foods directory. Its files are too large to join in memory, so
 * they are joined in `session`. Line numbers of the records are those of branded_food.csv.
 */
export async function* readUsdaDirectory(
  input: ImportInput,
  session: ImportSession,
): AsyncGenerator<ProductRecord> {
  const missingNames = FILE_NAMES.filter((name) => findFile(input.path, name) === undefined);
  if (missingNames.length > 0) {
    throw new ImportError(`${input.path} must be a directory with ${missingNames.join(', ')}.`);
  }
  await stageBrandedFoods(session, input);
  await stageFoods(session, input);
  await stageNutrients(session, input);

  input.report.reportProgress('Joining the three files');
  for await (const food of joinUsdaTables(session)) {
    const nutrition = dropImpossibleAmounts(food.nutrition, input.report, food.lineNumber);
    yield { ...food, nutrition, imageUrl: null };
  }
}
