export const MAX_NAME_LENGTH = 40;

export type NameError = 'emptyName' | 'nameTooLong';

/** Lower-case letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

/** Trims, collapses white space and composes accents, as typed or pasted text needs. */
export function normalizeName(input: string): string {
  return input.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** `name` must be normalized. The platform decides about characters and duplicates. */
export function getNameError(name: string): NameError | null {
  if (name === '') return 'emptyName';
  return [...name].length > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}

/** Removes case and accents, for matching a query against a name. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase()
    .replace(/[æđıłøœß]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}
