import { createContext, useContext, useState, type ReactNode } from 'react';

import type { BlockNode, CitationNode } from '../nodes';
import { getBlockText } from '../plainText';
import { MarkdownContext } from './MarkdownContext';

type ExpansionState = [CitationNode | null, (node: CitationNode | null) => void];

const ExpansionContext = createContext<ExpansionState>([null, () => {}]);

/** Shows the detail of the expanded citation of `block` below that block. */
export function CitationScope({ block, children }: { block: BlockNode; children: ReactNode }) {
  const { citationRenderer } = useContext(MarkdownContext);
  const expansionState = useState<CitationNode | null>(null);
  const [expandedNode] = expansionState;
  if (!citationRenderer) return children;
  return (
    <ExpansionContext value={expansionState}>
      {children}
      {expandedNode &&
        citationRenderer.renderDetail(expandedNode, getBlockText(block, { isProseOnly: true }))}
    </ExpansionContext>
  );
}

export function CitationMarker({ node }: { node: CitationNode }) {
  const { citationRenderer } = useContext(MarkdownContext);
  const [expandedNode, setExpandedNode] = useContext(ExpansionContext);
  if (!citationRenderer) return node.source;
  const isExpanded = expandedNode?.source === node.source;
  const toggleDetail = () => setExpandedNode(isExpanded ? null : node);
  return citationRenderer.renderMarker(node, toggleDetail, isExpanded);
}
