export { AddDocumentBar } from './AddDocumentBar';
export { DocumentList } from './DocumentList';
export { PageContent, type PageView } from './PageContent';
export { PageStepper } from './PageStepper';
export { useAddDocument } from './useAddDocument';
