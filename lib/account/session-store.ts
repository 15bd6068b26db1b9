import { isUnauthorized } from '@/lib/api/api-error';
import type { DataLayer } from '@/lib/api/data-layer';
import { isPrivateQuery } from '@/lib/api/query-client';
import type { TokenStore } from '@/lib/services/token-store/token-store';

import { deleteStoredUser, readStoredUser, type User, writeStoredUser } from './stored-user';

interface Session {
  token: string;
  user: User;
}

/**
 * Holds who is signed in. A stored session is a token in the keychain plus a user record in
 * AsyncStorage. A token without the record is an orphan, left by an offline sign-out or by an
 * earlier install: it signs nobody in and is revoked when the server can be reached.
 */
export class SessionStore {
  private session: Session | null = null;
  private orphanToken: string | null = null;
  /** Settles when the session reflects the last request that revokes its token. Never rejects. */
  private pendingRevocation: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<() => void>();
  private readonly rejectionListeners = new Set<() => void>();

  constructor(
    private readonly dataLayer: DataLayer,
    private readonly tokenStore: TokenStore,
  ) {}

  readonly getUser = (): User | null => this.session?.user ?? null;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Calls listener when a 401 has ended the session. */
  subscribeToRejection(listener: () => void): () => void {
    this.rejectionListeners.add(listener);
    return () => this.rejectionListeners.delete(listener);
  }

  /** Loads the session and its cached queries from storage. Sends no request and never rejects. */
  async restore(): Promise<void> {
    try {
      const [token, user] = await Promise.all([this.tokenStore.getToken(), readStoredUser()]);
      if (token && user) this.setSession({ token, user });
      else this.orphanToken = token;
    } catch (error) {
      logStorageError(error);
    }
    await this.dataLayer.persister.restore(this.getUser()?.id ?? null);
  }

  /** Adopts a session that the server has just issued. */
  async startSession(session: Session): Promise<void> {
    if (this.session && this.session.user.id !== session.user.id) {
      this.orphanToken = this.session.token;
    }
    await this.switchSession(session);
    void this.revokeOrphanToken();
    await this.tokenStore
      .setToken(session.token)
      .then(() => writeStoredUser(session.user))
      .catch(logStorageError);
  }

  /** Adopts the session that request returns. A password change or reset revokes the current one. */
  replaceSession(request: Promise<Session>): Promise<void> {
    return this.trackRevocation(request.then((session) => this.startSession(session)));
  }

  deleteAccount(password: string): Promise<void> {
    const request = this.dataLayer.api.delete('/me', { body: { password } });
    return this.trackRevocation(request.then(() => this.discardSession()));
  }

  async updateUser(user: User): Promise<void> {
    if (this.session?.user.id !== user.id) return;
    this.setSession({ ...this.session, user });
    await writeStoredUser(user).catch(logStorageError);
  }

  /** Signs out on this phone, online or not, and revokes the token as soon as it can. */
  async signOut(): Promise<void> {
    if (!this.session) return;

    this.orphanToken = this.session.token;
    await Promise.all([this.switchSession(null), deleteStoredUser().catch(logStorageError)]);
    void this.revokeOrphanToken();
  }

  async revokeOrphanToken(): Promise<void> {
    const token = this.orphanToken;
    if (!token) return;

    try {
      await this.dataLayer.api.post('/auth/sign-out', { token });
    } catch (error) {
      const isAlreadyRevoked = isUnauthorized(error);
      if (!isAlreadyRevoked) return;
    }
    if (this.orphanToken !== token) return;
    this.orphanToken = null;
    // A sign-in since then has replaced the stored token with its own.
    if (!this.session) await this.tokenStore.deleteToken().catch(logStorageError);
  }

  /** Forgets a session that the server no longer accepts. */
  private async discardSession(): Promise<void> {
    await Promise.all([
      this.switchSession(null),
      deleteStoredUser().catch(logStorageError),
      this.tokenStore.deleteToken().catch(logStorageError),
    ]);
  }

  private async switchSession(session: Session | null): Promise<void> {
    const accountId = session?.user.id ?? null;
    const isSameAccount = accountId === (this.getUser()?.id ?? null);
    this.setSession(session);
    if (isSameAccount) {
      // The data stays, but the server may have dropped what it tied to the previous token.
      void this.dataLayer.queryClient.invalidateQueries({ predicate: isPrivateQuery });
    } else {
      await this.dataLayer.persister.switchAccount(accountId);
    }
  }

  private setSession(session: Session | null): void {
    this.session = session;
    this.dataLayer.api.setCredentials(
      session && {
        token: session.token,
        onUnauthorized: () => void this.handleUnauthorized(session.token),
      },
    );
    this.listeners.forEach((listener) => listener());
  }

  private trackRevocation(operation: Promise<void>): Promise<void> {
    this.pendingRevocation = operation.catch(() => undefined);
    return operation;
  }

  private async handleUnauthorized(token: string): Promise<void> {
    // Another request's 401 can overtake the reply that carries the token's replacement.
    await this.pendingRevocation;
    if (this.session?.token !== token) return;

    void this.discardSession();
    this.rejectionListeners.forEach((listener) => listener());
  }
}

/** The session in memory stays correct when storage fails; only the next launch is affected. */
function logStorageError(error: unknown): void {
  console.warn('Could not access the stored session', error);
}
