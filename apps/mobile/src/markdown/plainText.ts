import type { BlockNode, InlineNode } from './nodes';
import { completeMarkdown } from './parser/completeMarkdown';
import { parseMarkdown } from './parser/parseMarkdown';

interface PlainTextOptions {
  /** Omits code blocks, display formulas and citation markers, which read badly aloud. */
  isProseOnly?: boolean;
}

export function getInlineText(nodes: InlineNode[], options: PlainTextOptions = {}): string {
  const parts = nodes.map(node => {
    if ('children' in node) return getInlineText(node.children, options);
    if (node.type === 'math') return node.isDisplay && options.isProseOnly ? '' : node.tex;
    if (node.type === 'citation') return options.isProseOnly ? '' : node.source;
    return node.text;
  });
  return parts.join('');
}

export function getBlockText(block: BlockNode, options: PlainTextOptions = {}): string {
  switch (block.type) {
    case 'text':
      return getInlineText(block.children, options);
    case 'quote':
      return joinBlockText(block.children, '\n', options);
    case 'list':
      return block.items
        .map((item, index) => {
          const marker = block.startNumber === null ? '•' : `${block.startNumber + index}.`;
          const text = joinBlockText(item.children, '\n', options);
          return options.isProseOnly ? text : `${marker} ${text}`;
        })
        .join('\n');
    case 'table':
      return block.rows
        .map(cells => cells.map(cell => getInlineText(cell, options)))
        .map(cells => cells.join(options.isProseOnly ? ', ' : '\t'))
        .join('\n');
    case 'codeBlock':
      return options.isProseOnly ? '' : block.code;
    case 'math':
      return getInlineText([block], options);
    case 'rule':
      return '';
  }
}

function joinBlockText(blocks: BlockNode[], separator: string, options: PlainTextOptions): string {
  return blocks
    .map(block => getBlockText(block, options))
    .filter(Boolean)
    .join(separator);
}

export function convertToPlainText(markdown: string, options: PlainTextOptions = {}): string {
  return joinBlockText(parseMarkdown(markdown), '\n\n', options);
}

/** Returns one line of prose from `markdown`, which may be cut off in the middle of its syntax. */
export function createPreviewText(markdown: string): string {
  const completedMarkdown = completeMarkdown(markdown);
  const text =
    convertToPlainText(completedMarkdown, { isProseOnly: true }) ||
    convertToPlainText(completedMarkdown);
  return text.replace(/\s+/g, ' ').trim();
}
