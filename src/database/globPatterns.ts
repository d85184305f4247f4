import { uniq } from 'es-toolkit/array/uniq';

const ASCII_CHARACTER = /^[\0-\x7f]$/;

/** The SQLite function that produced a column. It converts only ASCII letters. */
type ColumnCase = 'lower' | 'upper';

/** Returns the characters that `character`, in any case, can be in the column. */
function listStoredForms(character: string, columnCase: ColumnCase): string[] {
  const forms = { lower: character.toLowerCase(), upper: character.toUpperCase() };
  if (ASCII_CHARACTER.test(character)) return [forms[columnCase]];
  return uniq([character, forms.lower, forms.upper]).filter((form) => [...form].length === 1);
}

/** Brackets also make a wildcard literal. */
function buildCharacterPattern(forms: string[]): string {
  const characters = forms.join('');
  return forms.length > 1 || '*?['.includes(characters) ? `[${characters}]` : characters;
}

/**
 * Returns GLOB patterns that together match `text` in any case. Each case of the first letter has
 * its own pattern, because SQLite can neither seek nor scan quickly to a bracket.
 */
export function buildCaselessPatterns(text: string, columnCase: ColumnCase): string[] {
  const [firstForms = [], ...otherForms] = [...text].map((character) =>
    listStoredForms(character, columnCase),
  );
  const rest = otherForms.map(buildCharacterPattern).join('');
  return firstForms.map((form) => buildCharacterPattern([form]) + rest);
}
