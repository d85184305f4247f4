import { uniq } from 'es-toolkit';

import type { Cell } from '../files/table.js';
import { getCellText, InvalidValue, type ValueType } from './valueType.js';

/** The first of these that a cell contains separates its items, so an item may hold a later one. */
const SEPARATORS = ['\n', '|', ';', ','];
/** A blank cell means no list, which can differ from an empty one. */
const EMPTY_LIST_TEXT = '(none)';

function splitList(cell: Cell): string[] {
  const text = getCellText(cell);
  if (text.toLowerCase() === EMPTY_LIST_TEXT) return [];
  const separator = SEPARATORS.find((candidate) => text.includes(candidate)) ?? '|';
  return text.split(separator).flatMap((item) => item.trim() || []);
}

function formatList(items: string[]): string {
  if (items.length === 0) return EMPTY_LIST_TEXT;
  const text = items.join(items.some((item) => item.includes('|')) ? '\n' : ' | ');
  return items.length === 1 && /[;,]/.test(text) ? `${text} |` : text;
}

/** Several values of `itemType` in one cell. */
export function createListType(itemType: ValueType, description: string): ValueType {
  return {
    description: `${description}, separated by | or ; or ,`,
    async createParser(context, getCells) {
      const parseItem = await itemType.createParser(context, () => getCells().flatMap(splitList));
      return (cell) => {
        const values: string[] = [];
        for (const item of splitList(cell)) {
          const value = parseItem(item);
          if (value instanceof InvalidValue) {
            return item === cell ? value : new InvalidValue(`has "${item}", which ${value.reason}`);
          }
          values.push(String(value));
        }
        return uniq(values);
      };
    },
    formatValue: formatList,
  };
}
