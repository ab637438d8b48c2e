import { createTextKey, SHORT_TEXT_LIMIT } from "./text";

const KATAKANA_PATTERN = /[ァ-ヶヽヾ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const MAX_TERM_COUNT = 10;

/** Folds case, character width, katakana, the wave dash and the quotes that iOS substitutes while typing. */
export function createSearchText(...fields: (string | null)[]): string {
  return createTextKey(fields.filter((field) => field !== null).join("\n"))
    .replace(KATAKANA_PATTERN, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replaceAll("〜", "~");
}

/** Splits `query` at white space. A record matches when it contains every term. */
export function getSearchTerms(query: string): string[] {
  return createSearchText(query.slice(0, SHORT_TEXT_LIMIT))
    .split(/\s+/)
    .filter((term) => term !== "")
    .slice(0, MAX_TERM_COUNT);
}
