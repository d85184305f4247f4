import type { ImportContext } from './context.js';
import { createEmptyRow, type Field, type ImportType, type Row } from './importType.js';
import type { ParsedRow } from './rowParser.js';
import { isSameValue } from './values/isSameValue.js';

/** Applies the values of a row to its stored record. A default fills only what would stay empty. */
export class RowMerger {
  private readonly fields: [name: string, field: Field][];
  private readonly emptyRow: Row;

  constructor(
    private readonly context: ImportContext,
    type: ImportType,
    /** The values of `--default`. */
    private readonly defaults: Row,
  ) {
    this.fields = Object.entries(type.fields);
    this.emptyRow = createEmptyRow(Object.keys(type.fields));
  }

  /** Returns `undefined`, after reporting it, if a required field has no value. */
  mergeRow(parsedRow: ParsedRow, storedRow: Row | undefined): Row | undefined {
    const row = { ...(storedRow ?? this.emptyRow) };
    let isComplete = true;
    for (const [name, field] of this.fields) {
      if (field.isKey && storedRow) continue;
      row[name] =
        parsedRow.values[name] ??
        this.getRetainedValue(name, field, parsedRow, storedRow) ??
        this.getDefaultValue(name, field, parsedRow);
      if (row[name] === null && (field.isKey || field.isRequired)) {
        this.reportMissingValue(name, parsedRow);
        isComplete = false;
      }
    }
    return isComplete ? row : undefined;
  }

  /** Returns the stored value of a field for which the row gives none, unless its cell clears it. */
  private getRetainedValue(
    name: string,
    field: Field,
    { line, values }: ParsedRow,
    storedRow: Row | undefined,
  ): unknown {
    const storedValue = storedRow?.[name] ?? null;
    if (storedValue === null) return null;

    const { report } = this.context;
    const isDefaultStored = isSameValue(storedValue, this.defaults[name]);
    if (values[name] === null && field.defaultValue === undefined) {
      if (!isDefaultStored) report.addNotice(`A blank cell clears the stored ${name}.`, line);
      return null;
    }
    if (name in this.defaults && !isDefaultStored) {
      report.addNotice(`The stored ${name} stays, because --default never replaces a value.`, line);
    }
    return storedValue;
  }

  private getDefaultValue(name: string, { defaultValue }: Field, { values }: ParsedRow): unknown {
    const optionValue = this.defaults[name];
    if (typeof defaultValue !== 'function') return optionValue ?? defaultValue ?? null;
    return optionValue ?? defaultValue(values, this.context);
  }

  private reportMissingValue(name: string, { line }: ParsedRow): void {
    const { report } = this.context;
    const advice = report.headersByField.has(name) ? 'Fill it in' : `Add --map ${name}=<column>`;
    const message = `A value is required. ${advice}, or add --default ${name}=<value>.`;
    report.addProblem(line, name, message);
  }
}
