export type { CitationRenderer } from './components/MarkdownContext';
export { Markdown } from './components/Markdown';
export { useCopyText } from './components/useCopyText';
export type { Citation } from './nodes';
export { completeMarkdown } from './parser/completeMarkdown';
export { convertToPlainText, createPreviewText } from './plainText';
export { listReferences, type Reference } from './references';
export { detectTextDirection, getDirectionStyle } from './textDirection';
