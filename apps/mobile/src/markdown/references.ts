import type { BlockNode, Citation, InlineNode } from './nodes';
import { parseMarkdown } from './parser/parseMarkdown';
import { getInlineText } from './plainText';

export type Reference = Citation | { type: 'link'; url: string; label: string };

function listInlineReferences(node: InlineNode): Reference[] {
  if (node.type === 'citation') return [node.citation];
  if (node.type === 'link') {
    return [{ type: 'link', url: node.url, label: getInlineText(node.children) }];
  }
  return 'children' in node ? node.children.flatMap(listInlineReferences) : [];
}

function listBlockReferences(block: BlockNode): Reference[] {
  switch (block.type) {
    case 'text':
      return block.children.flatMap(listInlineReferences);
    case 'quote':
      return block.children.flatMap(listBlockReferences);
    case 'list':
      return block.items.flatMap(item => item.children).flatMap(listBlockReferences);
    case 'table':
      return block.rows.flat(2).flatMap(listInlineReferences);
    default:
      return [];
  }
}

function getTarget(reference: Reference): string {
  return reference.type === 'link' ? reference.url : JSON.stringify(reference);
}

/** Lists the links and citations of `markdown` in reading order, each target once. */
export function listReferences(markdown: string): Reference[] {
  const references = parseMarkdown(markdown).flatMap(listBlockReferences);
  return [...new Map(references.map(reference => [getTarget(reference), reference])).values()];
}
