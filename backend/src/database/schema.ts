import type { Language } from '@kinbough/core/i18n/languages';
import type { AccountKeys } from '@kinbough/core/protocol/account';
import type { SealedRing } from '@kinbough/core/protocol/trees';
import type { Role } from '@kinbough/core/store/tree-rows';
import type { Generated } from 'kysely';
import type { ResearchTables } from '../research/tables';
import type { WebsiteTables } from '../website/tables';

/** The tables as queries see them. Names are camel case here and snake case in SQL. */
export interface DatabaseSchema extends ResearchTables, WebsiteTables {
  users: {
    id: Generated<string>;
    /** Verified, lower case and permanent. */
    email: string;
    passwordHash: string | null;
    language: Language;
    keys: AccountKeys | null;
  };
  signInCodes: { email: string; codeHash: string; language: Language; expiresAt: Date };
  sessions: {
    id: Generated<string>;
    userId: string;
    deviceName: string;
    accessHash: string;
    accessExpiresAt: Date;
    refreshHash: string;
    /** The refresh token that `refreshHash` replaced. */
    previousRefreshHash: string | null;
    /** The device has used its current access token, so it received the current refresh token. */
    isConfirmed: boolean;
    expiresAt: Date;
    lastSeenAt: Date;
  };
  handoffs: { sessionId: string; payload: string; savedAt: Date };
  rateLimits: { key: string; attemptCount: number; expiresAt: Date };
  serverValues: { name: string; value: string };
  /** A deleted tree keeps its row, which tells devices that it was not lost in a restore. */
  trees: {
    id: string;
    keyId: string;
    needsRotation: Generated<boolean>;
    lastSequence: Generated<number>;
    isDeleted: Generated<boolean>;
  };
  members: {
    id: Generated<string>;
    treeId: string;
    email: string;
    role: Role;
    status: 'invited' | 'active' | 'removed';
    sealedRing: SealedRing | null;
    linkRing: string | null;
    inviteExpiresAt: Date | null;
  };
  batches: {
    treeId: string;
    sequence: number;
    id: string;
    keyId: string;
    authorId: string | null;
    payload: Uint8Array;
  };
  media: { treeId: string; remoteKey: string; content: Uint8Array };
}
