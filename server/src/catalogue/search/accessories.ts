import { parseName, type ParsedName } from './searchTerms';

function createWordSet(words: string): Set<string> {
  return new Set(parseName(words.replace(/\s+/g, ' ')).words);
}

/** Things that are sold under another product's name, in the languages that the app reads. */
const ACCESSORY_WORDS = createWordSet(`
  accessory adapter adaptor bracket cable case charger cover decal dock earpad holder keychain
  keyring lid magnet mount pad poster pouch protector refill remote replacement skin sleeve
  spare spoon spreader stand sticker strap warranty
  cargador funda llavero repuesto soporte chargeur coque etui housse
  aufkleber ersatz halterung hulle kabel ladegerat schutzfolie schutzhulle
  caricatore custodia ricambio capa carregador suporte`);

/** What follows one of these comes with the item: "camera with case". */
const INCLUSION_WORDS = createWordSet('with w incl including includes avec con com mit inkl');

/** What follows one of these is the product that the item fits: "ear cushions for WH-1000XM5". */
const COMPATIBILITY_WORDS = createWordSet('for fits compatible pour para fur');

function takeWordsBefore(words: string[], markers: Set<string>): string[] {
  const markerIndex = words.findIndex((word) => markers.has(word));
  return markerIndex === -1 ? words : words.slice(0, markerIndex);
}

/** A lower content is a name, as in "5G". */
const MIN_CONSUMABLE_CONTENT = 10;

function namesAccessory({ words, quantities }: ParsedName): boolean {
  // In the title of a food or a cosmetic, these words describe the item: "pouch 100 g", "dry skin".
  const isConsumable = quantities.some(
    ({ dimension, value }) => dimension === 'content' && value >= MIN_CONSUMABLE_CONTENT,
  );
  if (isConsumable) return false;
  return takeWordsBefore(words, INCLUSION_WORDS).some((word) => ACCESSORY_WORDS.has(word));
}

/** Returns whether `title` is for an accessory of the product that `label` names. */
export function isAccessoryOf(title: ParsedName, label: ParsedName): boolean {
  if (label.words.some((word) => ACCESSORY_WORDS.has(word))) return false;
  if (namesAccessory(title)) return true;
  if (label.words.some((word) => COMPATIBILITY_WORDS.has(word))) return false;

  const itemWords = takeWordsBefore(title.words, COMPATIBILITY_WORDS);
  const sharedWords = label.words.filter((word) => title.words.includes(word));
  const itemWordCount = sharedWords.filter((word) => itemWords.includes(word)).length;
  return itemWordCount * 2 <= sharedWords.length && itemWords.length < title.words.length;
}
