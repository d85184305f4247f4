export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'muted';

export interface StyledCell {
  text: string;
  /** A smaller line under `text`. */
  detail?: string | null;
  tone?: Tone;
}

export type Cell = StyledCell | string | null;

export interface Column {
  title: string;
  /** Relative to the other columns. */
  width: number;
  align?: 'right';
}

export interface TableBlock {
  type: 'table';
  title: string;
  subtitle?: string;
  columns: Column[];
  /** A table without rows is not printed. */
  rows: Cell[][];
  totals?: Cell[];
}

export interface Figure {
  label: string;
  value: string;
  tone?: Tone;
}

/** A fact without a value is not printed. */
export type Fact = [label: string, value: string | null | undefined];

export interface Paragraph {
  caption?: string;
  text: string;
}

export interface CaptionedImage {
  /** A JPEG or a PNG. */
  content: Buffer;
  caption: string;
}

export type Block =
  | TableBlock
  | { type: 'figures'; figures: Figure[] }
  | { type: 'facts'; title: string; facts: Fact[] }
  | { type: 'paragraphs'; title: string; paragraphs: Paragraph[] }
  | { type: 'images'; title: string; subtitle?: string; height: number; images: CaptionedImage[] }
  | { type: 'blankFields'; title: string; labels: string[] };

export interface Label {
  /** The content of the bar code. */
  code: string;
  title: string;
  detail: string;
}

/**
 * What a report prints, apart from its layout. An empty array prints the empty state. A report on
 * one record names it in `title`.
 */
export type ReportContent = { title?: string; blocks: Block[] } | { labels: Label[] };

/** The text around the content of every page. */
export interface ReportFrame {
  title: string;
  subtitle: string;
  siteName: string;
  footer: string;
}
