import { noop } from 'es-toolkit/function/noop';
import { omit } from 'es-toolkit/object/omit';
import { createStore } from 'zustand/vanilla';

import { ApiClient } from '../../api/ApiClient';
import type { Schemas, SessionProfile } from '../../api/types';
import type { AppContext } from '../context';
import { createUserServices, type UserServices } from '../createUserServices';
import { findServer, type ServerInfo } from './findServer';

/** A sign-in whose token can only change the password. It is never stored. */
export interface TemporarySignIn {
  token: string;
  password: string;
}

export interface AuthState {
  /** `false` until `restoreSession` has finished. */
  isRestored: boolean;
  /** `null` while nobody is signed in. */
  userServices: UserServices | null;
  temporarySignIn: TemporarySignIn | null;
}

function hasToken(body: Record<string, unknown>): boolean {
  return typeof body.token === 'string';
}

/** Chooses the server, signs users in and out, and opens and closes their services. */
export class AuthService {
  readonly store = createStore<AuthState>(() => ({
    isRestored: false,
    userServices: null,
    temporarySignIn: null,
  }));
  private pendingSignOut: Promise<void> | null = null;

  constructor(private readonly context: AppContext) {}

  /** Reopens the last session without the network. */
  async restoreSession(): Promise<void> {
    const { settings, tokens } = this.context;
    await settings.load();
    const { profile } = settings.store.getState();
    if (profile) {
      await this.openUserServices(profile);
    } else {
      // The iOS keychain outlives a reinstall. If it is locked now, the next start deletes it.
      await tokens.deleteToken().catch(noop);
    }
    this.store.setState({ isRestored: true });
  }

  testServer(input: string): Promise<ServerInfo> {
    return findServer(input, this.context.adapters);
  }

  /** Signs out first, so that no token is sent to another server. `null` opens Server setup. */
  async selectServer(server: ServerInfo | null): Promise<void> {
    const { settings } = this.context;
    const previousServerUrl = settings.store.getState().serverUrl;
    await this.signOut();
    await settings.update(server ?? { serverUrl: null, serverVersion: null, previousServerUrl });
  }

  /**
   * For the user who is already signed in, this only renews the session. A temporary password sets
   * `temporarySignIn` instead, and `changePassword` completes the sign-in.
   */
  async signIn(username: string, password: string): Promise<void> {
    const session = await this.createApiClient(null).fetchData(
      (client) => client.POST('/auth/login', { body: { username: username.trim(), password } }),
      { isExpectedBody: hasToken },
    );
    if (session.mustChangePassword) {
      this.store.setState({ temporarySignIn: { token: session.token, password } });
    } else {
      await this.startSession(session);
    }
  }

  /** The server revokes every token of the user, so this continues with the session it returns. */
  async changePassword(body: Schemas['PasswordChange']): Promise<void> {
    const { temporarySignIn } = this.store.getState();
    const token = temporarySignIn?.token ?? (await this.context.tokens.getToken());
    const session = await this.createApiClient(token).fetchData(
      (client) => client.POST('/auth/password', { body }),
      { isExpectedBody: hasToken },
    );
    await this.startSession(session);
  }

  cancelTemporarySignIn(): void {
    this.store.setState({ temporarySignIn: null });
  }

  /** Leaves the user's database, with their unsent work, on the device. */
  async signOut(): Promise<void> {
    // Sign-in shows before the database has closed, and must not have its new token deleted.
    this.pendingSignOut ??= this.endSession().finally(() => (this.pendingSignOut = null));
    await this.pendingSignOut;
  }

  async closeUserServices(): Promise<void> {
    const { userServices } = this.store.getState();
    this.store.setState({ userServices: null });
    await userServices?.close();
  }

  private async endSession(): Promise<void> {
    if (!this.store.getState().userServices) return;
    const { settings, tokens } = this.context;
    const api = this.createApiClient(await tokens.getToken());
    await this.closeUserServices();
    await settings.update({ profile: null, connection: null });
    await tokens.deleteToken();
    // Sign-out does not wait for the network. A token that is not revoked expires by itself.
    api.fetchData((client) => client.POST('/auth/logout')).catch(noop);
  }

  private async startSession(session: Schemas['Session']): Promise<void> {
    const profile = omit(session, ['token', 'mustChangePassword']);
    const sessionStore = this.store.getState().userServices?.sessionStore;
    const isRenewal = sessionStore?.getState().profile.user.id === profile.user.id;

    if (!isRenewal) await this.signOut();
    await this.context.tokens.saveToken(session.token);
    await this.context.settings.update({ profile });
    if (isRenewal) sessionStore.setState({ profile, isExpired: false, isSignInPostponed: false });
    else await this.openUserServices(profile);
    this.store.setState({ temporarySignIn: null });
  }

  private async openUserServices(profile: SessionProfile): Promise<void> {
    const userServices = await createUserServices(this.context, this.getServerUrl(), profile);
    this.store.setState({ userServices });
  }

  private createApiClient(token: string | null): ApiClient {
    const { fetch } = this.context.adapters;
    return new ApiClient({ serverUrl: this.getServerUrl(), fetch, getToken: async () => token });
  }

  private getServerUrl(): string {
    const { serverUrl } = this.context.settings.store.getState();
    if (!serverUrl) throw new Error('serverUrl is null: call selectServer before signing in');
    return serverUrl;
  }
}
