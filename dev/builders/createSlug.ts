/** Derives an id from a name: "Reading lamp" gives "reading-lamp". */
export function createSlug(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, '-');
}
