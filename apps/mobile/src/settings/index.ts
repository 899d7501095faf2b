export { ConsentSheet } from './ConsentSheet';
export { ConsentSwitch } from './ConsentSwitch';
export { DeleteAccountRow } from './DeleteAccountRow';
export { ExportRow } from './ExportRow';
export { LanguageList } from './LanguageList';
export { PrivacyFacts } from './PrivacyFacts';
export { SignOutRow } from './SignOutRow';
export { ThemeRow } from './ThemeRow';
