export { ReportSheet, type ReportTarget } from './ReportSheet';
