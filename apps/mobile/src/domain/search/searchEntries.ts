import { foldText } from '@/domain/name/names';

export interface SearchEntry<Item> {
  item: Item;
  /** Folded. */
  name: string;
  /** Folded: the name, followed by the other words that find the item. */
  text: string;
}

export function createSearchEntry<Item>(
  item: Item,
  name: string,
  keywords: string[] = [],
): SearchEntry<Item> {
  return { item, name: foldText(name), text: foldText([name, ...keywords].join(' ')) };
}

/**
 * The items that contain every word of `query`, ignoring case and accents. Names that start with
 * the query come first, then names that contain it. An empty query matches every item.
 */
export function searchEntries<Item>(entries: SearchEntry<Item>[], query: string): Item[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  const phrase = words.join(' ');
  const prefixMatches: Item[] = [];
  const nameMatches: Item[] = [];
  const keywordMatches: Item[] = [];
  for (const { item, name, text } of entries) {
    if (name.startsWith(phrase)) prefixMatches.push(item);
    else if (name.includes(phrase)) nameMatches.push(item);
    else if (words.every((word) => text.includes(word))) keywordMatches.push(item);
  }
  return prefixMatches.concat(nameMatches, keywordMatches);
}
