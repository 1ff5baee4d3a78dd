import type { ClientKind } from '@kinbough/core/protocol/research';

interface AuthSessionRequest {
  /** Asks the backend for the address of the sign-in page. */
  getUrl(clientKind: ClientKind): Promise<string>;
  /** Shown in a browser tab that cannot close itself afterwards. */
  closingMessage: string;
}

/** Shows other sites: in the in-app browser on phones, and in a new tab on the web. */
export interface Browser {
  openPage(url: string): Promise<void>;
  /**
   * Resolves to the parameters that the sign-in page redirects back with, or to undefined when the
   * session is abandoned. Call it directly from a press, or browsers block the tab.
   */
  openAuthSession(request: AuthSessionRequest): Promise<URLSearchParams | undefined>;
}
