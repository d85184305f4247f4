import type { ImportContext } from './context.js';
import type { TableRow } from './files/table.js';
import { isParentChanged, sortByDepth, type Hierarchy } from './hierarchy.js';
import { getKeyFieldNames } from './importType.js';
import type { Change, ImportType, ProblemCollector, Row, RowRules } from './importType.js';
import { RowMerger } from './RowMerger.js';
import type { ParsedRow } from './rowParser.js';
import { isSameValue } from './values/isSameValue.js';
import { normalizeCode } from './values/text.js';

interface PlannerInput {
  type: ImportType;
  storedRows: Row[];
  /** The values of `--default`. */
  defaults: Row;
  hierarchy: Hierarchy | undefined;
  rules: RowRules<Row>;
  parseRow: (row: TableRow) => ParsedRow;
}

/** Compares the rows of a file with the stored records, and reports each outcome and problem. */
export class ChangePlanner {
  readonly deletedRows: Row[] = [];
  private readonly fieldNames: string[];
  private readonly keyNames: string[];
  private readonly merger: RowMerger;
  private readonly storedRowsByKey: Map<string, Row>;
  private readonly firstRowsByKey = new Map<string, ParsedRow>();

  constructor(
    private readonly context: ImportContext,
    private readonly input: PlannerInput,
  ) {
    this.fieldNames = Object.keys(input.type.fields);
    this.keyNames = getKeyFieldNames(input.type);
    this.merger = new RowMerger(context, input.type, input.defaults);
    this.storedRowsByKey = new Map(input.storedRows.map((row) => [this.buildKey(row), row]));
  }

  /** Returns the changes that the next `rows` of the file make. */
  planRows(rows: TableRow[]): Change[] {
    return rows.flatMap((row) => this.planRow(this.input.parseRow(row)) ?? []);
  }

  /** Whether `change` must pass through `resolveDependencies` before it is saved. */
  dependsOnOtherRows(change: Change): boolean {
    const { hierarchy, type } = this.input;
    if (hierarchy && isParentChanged(hierarchy, change)) return true;
    return type.cascade?.isCascading(change) ?? false;
  }

  /** After the last row, returns `changes` with those that they cause, and with parents first. */
  resolveDependencies(changes: Change[]): Change[] {
    const { hierarchy, storedRows, type } = this.input;
    const isOmitted = (row: Row): boolean => !this.firstRowsByKey.has(this.buildKey(row));
    const allChanges =
      type.cascade?.expandChanges(this.context, changes, { storedRows, isOmitted }) ?? changes;
    if (!hierarchy) return allChanges;
    return sortByDepth(this.context.report, hierarchy, allChanges, storedRows);
  }

  private buildKey(row: Row): string {
    const { defaults } = this.input;
    return this.keyNames.map((name) => normalizeCode(row[name] ?? defaults[name] ?? '')).join('\0');
  }

  private planRow(parsedRow: ParsedRow): Change | undefined {
    if (!parsedRow.isValid) return undefined;
    const key = this.buildKey(parsedRow.values);
    const firstRow = this.firstRowsByKey.get(key);
    if (firstRow) {
      this.checkRepeatedRow(firstRow, parsedRow);
      return undefined;
    }

    const storedRow = this.storedRowsByKey.get(key);
    if (parsedRow.values.delete ?? this.input.defaults.delete) {
      this.firstRowsByKey.set(key, parsedRow);
      if (storedRow) this.deletedRows.push(storedRow);
      this.context.report.counts[storedRow ? 'deleted' : 'unchanged'] += 1;
      return undefined;
    }

    const row = this.merger.mergeRow(parsedRow, storedRow);
    if (!row) return undefined;
    this.firstRowsByKey.set(key, parsedRow);
    return this.createChange({ line: parsedRow.line, values: parsedRow.values, row, storedRow });
  }

  /** Applies the type's rules. Returns `undefined` if the row then equals the stored record. */
  private createChange(mergedRow: Omit<Change, 'changedFields'>): Change | undefined {
    const { line, values, storedRow } = mergedRow;
    const { rules, type } = this.input;
    const { report } = this.context;
    const row = rules.adjustRow?.(mergedRow) ?? mergedRow.row;
    const changedFields = this.fieldNames.filter((name) =>
      storedRow ? !isSameValue(row[name], storedRow[name]) : row[name] !== null,
    );
    if (changedFields.length === 0) {
      report.counts.unchanged += 1;
      return undefined;
    }

    report.counts[storedRow ? 'updated' : 'created'] += 1;
    const change = { line, values, row, storedRow, changedFields };
    const addProblem: ProblemCollector = (...problem) => report.addProblem(line, ...problem);
    type.checkRow?.(change, addProblem, this.context);
    rules.checkRow?.(change, addProblem);
    return change;
  }

  private checkRepeatedRow(firstRow: ParsedRow, { line, values }: ParsedRow): void {
    const { report } = this.context;
    const differingName = Object.keys(values).find(
      (name) => !this.keyNames.includes(name) && !isSameValue(values[name], firstRow.values[name]),
    );
    if (!differingName) {
      report.counts.repeated += 1;
      return;
    }
    const keyParts = this.keyNames.map((name) => `${name} ${JSON.stringify(values[name] ?? '')}`);
    const message = `Differs from line ${firstRow.line}, which also has ${keyParts.join(', ')}. Keep one of the rows.`;
    report.addProblem(line, differingName, message);
  }
}
