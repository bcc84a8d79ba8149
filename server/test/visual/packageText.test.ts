import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';

import { compareText } from '../../src/visual/text/compareText';
import { selectProductIdsByText } from '../../src/visual/text/productTextRepository';
import { splitWords, type PackageWord } from '../../src/visual/text/packageWords';
import { TrigramIndex } from '../../src/visual/text/trigramIndex';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';

const ORANGE_JUICE = { name: 'Orange Juice', brand: 'Tropicana', packWords: [] };
const APPLE_JUICE = { name: 'Apple Juice', brand: 'Tropicana', packWords: [] };

let testDatabase: TestDatabase;

before(async () => {
  testDatabase = await createTestDatabase();
  const frequentNames = ['milk chocolate', 'dark chocolate', 'milk biscuits', 'chocolate biscuits'];
  const names = frequentNames.flatMap((name) => Array<string>(600).fill(name));
  names.push('milk chocolate biscuits', 'quince paste');
  const rows = names.map((name, index) => ({ reference_key: `${index}`, name, folded_name: name }));
  await testDatabase.database.insertInto('products').values(rows).execute();
});
after(() => testDatabase.close());

function createWords(text: string): PackageWord[] {
  return splitWords(text).map((word) => ({ text: word, prominence: 1 }));
}

async function findBestName(text: string): Promise<string | undefined> {
  const { database } = testDatabase;
  const [id = 0] = await selectProductIdsByText(database, createWords(text), 1);
  const query = database.selectFrom('products').select('name').where('id', '=', id);
  return (await query.executeTakeFirst())?.name;
}

it('drops prices and short words, and folds accents', () => {
  assert.deepEqual(splitWords('Gräddfil 12% 3 dl 29.90'), ['graddfil']);
});

it('finds a product by one rare word among frequent ones', async () => {
  assert.equal(await findBestName('quince chocolate'), 'quince paste');
});

it('finds the product that has all of several frequent words', async () => {
  assert.equal(await findBestName('milk chocolate biscuits'), 'milk chocolate biscuits');
});

it('treats query operators on a pack as text', async () => {
  assert.equal(await findBestName("(quince) & !paste:* | '"), 'quince paste');
});

it('finds nothing for words that no product has', async () => {
  assert.equal(await findBestName('xylophone'), undefined);
});

it('shortlists a pack by a misread word', () => {
  const index = new TrigramIndex([['bravo'], ['tropicana']]);
  const [bravoScore = 0, tropicanaScore = 0] = index.scoreWordLists(createWords('tropicona'));
  assert.ok(tropicanaScore > bravoScore);
});

it('counts a misread brand as nearly covered', () => {
  const [agreement] = compareText(createWords('tropicona'), [ORANGE_JUICE]);
  assert.ok(agreement && agreement.brandCoverage > 0.9);
});

it("counts another candidate's word against a product", () => {
  const agreements = compareText(createWords('tropicana apple'), [ORANGE_JUICE, APPLE_JUICE]);
  assert.deepEqual(
    agreements.map(({ contradictedAmount }) => contradictedAmount > 0),
    [true, false],
  );
});
