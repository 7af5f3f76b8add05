import { ObservableValue } from './ObservableValue';
import type { KeyValueStorage } from './ports/KeyValueStorage';
import type { SecretStorage } from './ports/SecretStorage';

export interface Session {
  userId: string;
  sessionToken: string;
  /** The building that is open, or null until the user picks one. */
  buildingId: string | null;
}

interface Tokens {
  sessionToken: string;
  refreshToken: string;
}

const SESSION_KEY = 'session';
const REFRESH_TOKEN_KEY = 'refreshToken';

export class SessionStore {
  private readonly session = new ObservableValue<Session | null>(null);

  readonly getSession = this.session.getValue;
  readonly subscribe = this.session.subscribe;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly secretStorage: SecretStorage,
  ) {}

  /** Ignores a refresh token without a session: the iOS keychain outlives an uninstall. */
  async restoreSession(): Promise<void> {
    const storedSession = await this.storage.getItem(SESSION_KEY);
    this.session.setValue(storedSession ? JSON.parse(storedSession) : null);
  }

  getRefreshToken(): Promise<string | null> {
    return this.secretStorage.getSecret(REFRESH_TOKEN_KEY);
  }

  async startSession(userId: string, { sessionToken, refreshToken }: Tokens): Promise<void> {
    await this.secretStorage.setSecret(REFRESH_TOKEN_KEY, refreshToken);
    await this.saveSession({ userId, sessionToken, buildingId: null });
  }

  async replaceTokens({ sessionToken, refreshToken }: Tokens): Promise<void> {
    await this.secretStorage.setSecret(REFRESH_TOKEN_KEY, refreshToken);
    await this.updateSession({ sessionToken });
  }

  selectBuilding(buildingId: string): Promise<void> {
    return this.updateSession({ buildingId });
  }

  async endSession(): Promise<void> {
    this.session.setValue(null);
    await this.storage.removeItem(SESSION_KEY);
    await this.secretStorage.removeSecret(REFRESH_TOKEN_KEY);
  }

  private async updateSession(changes: Partial<Session>): Promise<void> {
    const session = this.getSession();
    if (session) {
      await this.saveSession({ ...session, ...changes });
    }
  }

  private async saveSession(session: Session): Promise<void> {
    this.session.setValue(session);
    await this.storage.setItem(SESSION_KEY, JSON.stringify(session));
  }
}
