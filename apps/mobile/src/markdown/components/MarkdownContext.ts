import { createContext, type ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';

import type { CitationNode } from '../nodes';

export interface CitationRenderer {
  /** Renders a marker inside its line. `toggleDetail` shows or hides the marker's detail. */
  renderMarker(node: CitationNode, toggleDetail: () => void, isExpanded: boolean): ReactNode;
  /** Renders below the block that holds the marker. `blockText` is that block's prose. */
  renderDetail(node: CitationNode, blockText: string): ReactNode;
}

/** Every block renders again when one of these changes, so keep their identity stable. */
export interface MarkdownOptions {
  /** Without it, a citation marker is shown as written. */
  citationRenderer?: CitationRenderer;
  /** Spread on each paragraph and heading, which are what a screen reader focuses. */
  textAccessibilityProps?: AccessibilityProps;
}

export const MarkdownContext = createContext<MarkdownOptions>({});
