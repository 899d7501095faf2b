export interface AppConfig {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  version: string;
}
