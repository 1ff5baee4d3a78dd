import { UserError } from '../i18n/user-error';
import { hasErrorCode } from './api-error';
import { REFRESH_SESSION, type Session } from './auth';
import type { Endpoint } from './endpoint';
import type { CallOptions, Transport } from './http-transport';

export interface SessionHolder {
  getSession(): Session | undefined;
  /** Stores rotated tokens durably. Undefined means that the server ended the session. */
  replaceSession(session: Session | undefined): Promise<void>;
}

/** Calls the API as the signed-in user, and renews the access token when it has expired. */
export class BackendClient {
  private pendingRefresh?: Promise<void>;

  constructor(
    private readonly transport: Transport,
    private readonly sessionHolder: SessionHolder,
  ) {}

  async callEndpoint<Input extends object, Output>(
    endpoint: Endpoint<Input, Output>,
    input: NoInfer<Input>,
    options?: CallOptions,
  ): Promise<Output> {
    const session = this.requireSession();
    const sendRequest = ({ accessToken }: Session): Promise<Output> =>
      this.transport(endpoint, input, { ...options, accessToken });
    try {
      return await sendRequest(session);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      // A refresh token works once, so concurrent calls share one refresh.
      this.pendingRefresh ??= this.refreshSession(session).finally(() => {
        this.pendingRefresh = undefined;
      });
      await this.pendingRefresh;
      const renewedSession = this.sessionHolder.getSession();
      if (renewedSession?.email !== session.email) throw error;
      return sendRequest(renewedSession);
    }
  }

  private requireSession(): Session {
    const session = this.sessionHolder.getSession();
    if (!session) throw new UserError('sync:errors.signInFirst');
    return session;
  }

  private async refreshSession(expiredSession: Session): Promise<void> {
    const isCurrent = (): boolean => this.sessionHolder.getSession() === expiredSession;
    if (!isCurrent()) return;
    const { sessionId, refreshToken } = expiredSession;
    let session: Session | undefined;
    try {
      session = await this.transport(REFRESH_SESSION, { sessionId, refreshToken });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
    }
    if (isCurrent()) await this.sessionHolder.replaceSession(session);
  }
}
