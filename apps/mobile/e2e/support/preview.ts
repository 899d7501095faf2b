import type { Page } from '@playwright/test';

import type { Account, AccountOptions, Backend } from './backend';

export interface PreviewOptions {
  language: string | undefined;
  /** The system's text size: 2 is 200%. */
  textScale: number;
}

/** The app in one browser page. */
export class Preview {
  constructor(
    private readonly page: Page,
    private readonly backend: Backend,
    private readonly options: Partial<PreviewOptions> = {}
  ) {}

  /** Opens the app with the data that the device already holds, as a launch or a restart does. */
  async open(parameters: Record<string, string> = {}): Promise<void> {
    const { language, textScale } = this.options;
    const query = new URLSearchParams({
      apiUrl: this.backend.apiUrl,
      standInUrl: this.backend.standInUrl,
      ...(language && { language }),
      ...(textScale && { textScale: String(textScale) }),
      ...parameters,
    });
    // Fast Refresh would reload the app in the middle of a test whenever a source file is saved.
    await this.page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await this.page.goto(`/preview.html?${query}`);
  }

  /** Creates an account and opens the app signed in to it. */
  async signIn(options?: AccountOptions): Promise<Account> {
    const account = await this.backend.createAccount(options);
    await this.open({ token: account.token });
    return account;
  }
}
