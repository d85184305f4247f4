import { memoize, once } from 'es-toolkit';

import { InvalidValue } from './valueType.js';

/** The ways in which a column may write its values, such as day first or month first. */
interface NotationSet<Notation extends string, Result> {
  candidates: readonly Notation[];
  /** The option that chooses a notation. */
  optionName: string;
  /** Completes "is not …". */
  expectation: string;
  readText: (text: string, notation: Notation) => Result | undefined;
}

/** The first text that only some notations can read rules out the others. */
function inferNotations<Notation extends string, Result>(
  { candidates, readText }: NotationSet<Notation, Result>,
  texts: Iterable<string>,
): { notations: readonly Notation[]; decidingText: string } {
  let notations = candidates;
  let decidingText = '';
  for (const text of texts) {
    if (notations.length === 1) break;
    const validNotations = notations.filter((notation) => readText(text, notation) !== undefined);
    if (validNotations.length > 0 && validNotations.length < notations.length) {
      notations = validNotations;
      decidingText = text;
    }
  }
  return { notations, decidingText };
}

/**
 * Returns a parser for one text of a column. It calls `getTexts` only for a text whose notation
 * matters, and refuses that text if the notations that fit the column disagree on it.
 */
export function createNotationParser<Notation extends string, Result extends string | number>(
  notationSet: NotationSet<Notation, Result>,
  getTexts: () => Iterable<string>,
): (text: string) => Result | InvalidValue {
  const { candidates, optionName, expectation, readText } = notationSet;
  const getColumnNotations = once(() => inferNotations(notationSet, getTexts()));

  return memoize((text: string) => {
    const results = candidates.map((notation) => readText(text, notation));
    if (results.every((result) => result === results[0])) {
      return results[0] ?? new InvalidValue(`is not ${expectation}.`);
    }
    const { notations, decidingText } = getColumnNotations();
    const readings = notations
      .map((notation) => ({ notation, result: readText(text, notation) }))
      .filter(({ result }) => result !== undefined);
    const firstResult = readings[0]?.result;
    if (firstResult === undefined) {
      return new InvalidValue(
        `is not written like "${decidingText}" in the same column. Use one format.`,
      );
    }
    if (readings.every(({ result }) => result === firstResult)) return firstResult;
    const choices = readings.map(
      ({ notation, result }) => `${optionName} ${notation} for ${result}`,
    );
    return new InvalidValue(`is ambiguous. Add ${choices.join(', or ')}.`);
  });
}
