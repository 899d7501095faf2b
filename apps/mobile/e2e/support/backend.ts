import type { APIRequestContext } from '@playwright/test';

export interface AccountOptions {
  isPro?: boolean;
  hasAiConsent?: boolean;
  isSeeded?: boolean;
  usage?: Record<string, number>;
}

export interface Account {
  token: string;
  user: { id: string; email: string };
}

interface FaultConfig {
  failureMode?: 'error' | 'refusal' | 'timeout' | 'disconnect' | null;
  delayMs?: number;
  tokenIntervalMs?: number;
  /** Limits the fault to requests whose path contains this text. */
  path?: string;
}

/** The real API and the stand-in server that the tests run against. */
export class Backend {
  readonly apiUrl = String(process.env.API_URL);
  readonly standInUrl = String(process.env.STAND_IN_URL);

  constructor(private readonly request: APIRequestContext) {}

  createAccount(options: AccountOptions = {}): Promise<Account> {
    return this.fetchJson(`${this.apiUrl}/dev/accounts`, {
      method: 'POST',
      data: { hasAiConsent: true, ...options },
    });
  }

  /** Calls the API as `account`, as a second device would. */
  callApi<Result>(account: Account, method: string, path: string, data?: object): Promise<Result> {
    return this.fetchJson(this.apiUrl + path, {
      method,
      data,
      headers: { Authorization: `Bearer ${account.token}` },
    });
  }

  listMail(recipient: string): Promise<{ subject: string; text: string }[]> {
    return this.fetchJson(`${this.standInUrl}/mail`, { params: { recipient } });
  }

  listProviderRequests(): Promise<{ path: string; body: unknown }[]> {
    return this.fetchJson(`${this.standInUrl}/requests`, {});
  }

  async setFaults(config: FaultConfig): Promise<void> {
    await this.request.put(`${this.standInUrl}/fault-config`, {
      data: { failureMode: null, delayMs: 0, ...config },
      failOnStatusCode: true,
    });
  }

  private async fetchJson<Result>(
    url: string,
    options: Parameters<APIRequestContext['fetch']>[1]
  ): Promise<Result> {
    const response = await this.request.fetch(url, { ...options, failOnStatusCode: true });
    return response.json();
  }
}
