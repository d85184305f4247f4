import { memoize } from 'es-toolkit';

import type { Cell } from '../files/table.js';
import { getCellText, InvalidValue, normalizeLabel } from './valueType.js';
import type { ValueType } from './valueType.js';

/** A stored value, then the words that also mean it. */
type Choice = readonly [value: string | number | boolean, ...words: string[]];

/** Accepts a value, one of its words, or both together, as in "2 - High". */
export function createChoiceType(
  choices: readonly Choice[],
  description = choices.map(([value]) => value).join(', '),
): ValueType {
  const valuesBySpelling = new Map(
    choices.flatMap(([value, ...words]) =>
      [`${value}`, ...words.flatMap((word) => [word, `${value} ${word}`, `${word} ${value}`])].map(
        (spelling) => [normalizeLabel(spelling), value] as const,
      ),
    ),
  );
  const unknownChoice = new InvalidValue(
    `is not one of: ${description}. Correct it, or name its meaning with --translate.`,
  );
  const parseChoice = (cell: Cell): Choice[0] | InvalidValue => {
    const text = getCellText(cell);
    // Punctuation matters in a number: "2.0" is 2, and "-2" is not.
    const spelling = /\p{L}/u.test(text) ? normalizeLabel(text) : text.replace(/[.,]00?$/, '');
    return valuesBySpelling.get(spelling) ?? unknownChoice;
  };
  return { description, createParser: () => memoize(parseChoice) };
}

/** A choice among `values`, each of which may have `wordsByValue`. */
export function createEnumType<Name extends string>(
  values: readonly Name[],
  wordsByValue: Partial<Record<NoInfer<Name>, string[]>> = {},
): ValueType {
  return createChoiceType(values.map((value) => [value, ...(wordsByValue[value] ?? [])]));
}

export const booleanType: ValueType = {
  ...createChoiceType(
    [
      [true, 'yes', 'y', 't', 'x', '1'],
      [false, 'no', 'n', 'f', '0'],
    ],
    'yes, no',
  ),
  formatValue: (value) => (value ? 'yes' : 'no'),
};
