import { memoize } from 'es-toolkit';

import { InvalidValue } from './valueType.js';

/** The ways in which a column may write its values, such as day first or month first. */
export interface NotationSet<Notation extends string, Result> {
  candidates: readonly Notation[];
  /** The option that chooses a notation. */
  optionName: string;
  /** Completes "is not …". */
  expectation: string;
  readText: (text: string, notation: Notation) => Result | undefined;
}

/**
 * Returns a parser for one of `texts`. The first text that only some notations can read rules out
 * the others. A text on which the remaining notations disagree is refused.
 */
export function createNotationParser<Notation extends string, Result extends string | number>(
  { candidates, optionName, expectation, readText }: NotationSet<Notation, Result>,
  texts: string[],
): (text: string) => Result | InvalidValue {
  let notations = candidates;
  let decidingText = '';
  for (const text of new Set(texts)) {
    if (notations.length === 1) break;
    const validNotations = notations.filter((notation) => readText(text, notation) !== undefined);
    if (validNotations.length > 0 && validNotations.length < notations.length) {
      notations = validNotations;
      decidingText = text;
    }
  }

  return memoize((text: string) => {
    const readings = notations
      .map((notation) => ({ notation, result: readText(text, notation) }))
      .filter(({ result }) => result !== undefined);
    const firstResult = readings[0]?.result;
    if (firstResult === undefined) {
      return new InvalidValue(
        candidates.some((notation) => readText(text, notation) !== undefined)
          ? `is not written like "${decidingText}" in the same column. Use one format.`
          : `is not ${expectation}.`,
      );
    }
    if (readings.every(({ result }) => result === firstResult)) return firstResult;
    const choices = readings.map(
      ({ notation, result }) => `${optionName} ${notation} for ${result}`,
    );
    return new InvalidValue(`is ambiguous. Add ${choices.join(', or ')}.`);
  });
}
