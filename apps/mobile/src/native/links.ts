export interface LinkService {
  /** Resolves to false when no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
}
