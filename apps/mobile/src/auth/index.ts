export { CodeForm } from './CodeForm';
export { EmailForm } from './EmailForm';
export { ProviderButtons } from './ProviderButtons';
