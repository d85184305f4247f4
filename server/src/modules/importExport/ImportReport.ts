export interface Problem {
  line: number;
  /** The header of the column, or the name of a field that has no column. */
  column?: string;
  message: string;
}

/** What an import did. With any problem it saved nothing. */
export class ImportReport {
  readonly counts = { created: 0, updated: 0, deleted: 0, unchanged: 0, repeated: 0 };
  readonly problems: Problem[] = [];
  /** Each notice with the lines that it concerns. */
  readonly notices = new Map<string, number[]>();
  readonly headersByField = new Map<string, string>();
  readonly passwordsByUsername = new Map<string, string>();

  get hasProblems(): boolean {
    return this.problems.length > 0;
  }

  addProblem(line: number, fieldName: string | undefined, message: string): void {
    const column = fieldName && (this.headersByField.get(fieldName) ?? fieldName);
    this.problems.push({ line, column, message });
  }

  addNotice(message: string, line?: number): void {
    const lines = this.notices.get(message) ?? [];
    if (line !== undefined) lines.push(line);
    this.notices.set(message, lines);
  }
}
