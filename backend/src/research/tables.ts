import type { ClientKind } from '@kinbough/core/protocol/research';

export interface ResearchTables {
  /** An OAuth flow that a user has started and not yet completed. */
  recordsAuthorizations: {
    userId: string;
    stateHash: string;
    sealedVerifier: string;
    clientKind: ClientKind;
    expiresAt: Date;
  };
  recordsAccounts: {
    userId: string;
    sealedToken: string;
    displayName: string | null;
    expiresAt: Date;
  };
}
