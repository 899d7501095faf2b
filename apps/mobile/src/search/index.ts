export { SearchButton } from './SearchButton';
export { SearchResults } from './SearchResults';
export { MAX_QUERY_LENGTH } from './useSearch';
