import type { KeyValueAdapter } from '../../platform/coreAdapters';

const TOKEN_KEY = 'keyway.token';

/** The secure store can reject while the phone is locked, so the token is read on first use. */
export class TokenStorage {
  private token: string | null = null;

  constructor(private readonly secureStore: KeyValueAdapter) {}

  async getToken(): Promise<string | null> {
    this.token ??= await this.secureStore.getItem(TOKEN_KEY);
    return this.token;
  }

  isCurrentToken(token: string | null): boolean {
    return token === this.token;
  }

  async saveToken(token: string): Promise<void> {
    await this.secureStore.setItem(TOKEN_KEY, token);
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    await this.secureStore.removeItem(TOKEN_KEY);
    this.token = null;
  }
}
