export { AskField } from './AskField';
export { QuotaCard } from './QuotaCard';
export { RecentSection } from './RecentSection';
export { ToolGrid } from './ToolGrid';
