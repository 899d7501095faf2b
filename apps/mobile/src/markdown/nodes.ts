export type Citation = { type: 'page'; page: number } | { type: 'time'; startSec: number };

export interface MathNode {
  type: 'math';
  tex: string;
  /** The TeX with its delimiters, shown when the TeX is invalid. */
  source: string;
  isDisplay: boolean;
}

export interface CitationNode {
  type: 'citation';
  citation: Citation;
  source: string;
}

export type InlineNode =
  | { type: 'text' | 'code'; text: string }
  | { type: 'strong' | 'emphasis' | 'strikethrough'; children: InlineNode[] }
  | { type: 'link'; url: string; children: InlineNode[] }
  | MathNode
  | CitationNode;

export interface TextBlockNode {
  type: 'text';
  /** 1 to 6 for a heading, `null` for a paragraph. */
  headingLevel: number | null;
  children: InlineNode[];
}

export interface ListItemNode {
  /** `null` unless the item is a task. */
  isChecked: boolean | null;
  children: BlockNode[];
}

export interface ListNode {
  type: 'list';
  /** `null` for a bullet list. */
  startNumber: number | null;
  items: ListItemNode[];
}

export type ColumnAlignment = 'left' | 'center' | 'right' | null;
export type TableRowNode = InlineNode[][];

export interface TableNode {
  type: 'table';
  alignments: ColumnAlignment[];
  /** The first row is the header. */
  rows: TableRowNode[];
}

export interface CodeBlockNode {
  type: 'codeBlock';
  language: string;
  code: string;
}

export type BlockNode =
  | TextBlockNode
  | ListNode
  | TableNode
  | CodeBlockNode
  | MathNode
  | { type: 'quote'; children: BlockNode[] }
  | { type: 'rule' };
