import { object, string } from 'yup';
import type { Role } from '../store/tree-rows';
import { defineEndpoint } from './endpoint';
import { EMAIL_FIELD, LANGUAGE_FIELD, UUID_FIELD } from './fields';
import { RING_PAYLOAD_FIELD, SEALED_RING_SCHEMA, TREE_INPUT, type SealedRing } from './trees';

export const COLLABORATOR_ROLES = ['editor', 'viewer'] as const;

export type CollaboratorRole = (typeof COLLABORATOR_ROLES)[number];

const ROLE_FIELD = string().required().oneOf(COLLABORATOR_ROLES);
const MEMBER_INPUT = TREE_INPUT.shape({ memberId: UUID_FIELD });
const INVITE_INPUT = object({ inviteId: UUID_FIELD });

export const INVITEE_SCHEMA = object({ email: EMAIL_FIELD, role: ROLE_FIELD });

export interface Member {
  /** Also the id of the member's invite. */
  memberId: string;
  email: string;
  role: Role;
  status: 'invited' | 'expired' | 'active' | 'removed';
  /** Present for active members only. */
  publicKey?: string;
  /** An active member has no ring that holds the current key and is sealed to `publicKey`. */
  needsRing: boolean;
}

export interface MemberList {
  members: Member[];
  keyId: string;
  /** Someone who held the current key is no longer a member. */
  needsRotation: boolean;
}

export interface Invite {
  inviteId: string;
  treeId: string;
  role: Role;
  ownerEmail: string;
  sealedRing?: SealedRing;
  /** The ring, encrypted under the secret of the invitation link. */
  linkRing?: string;
}

export const LIST_MEMBERS = defineEndpoint<MemberList>()(
  'GET',
  '/trees/:treeId/members',
  TREE_INPUT,
);

export const CHANGE_ROLE = defineEndpoint()(
  'PUT',
  '/trees/:treeId/members/:memberId',
  MEMBER_INPUT.shape({ role: ROLE_FIELD }),
);

/** The owner removes a member or withdraws an invite; a collaborator leaves. */
export const REMOVE_MEMBER = defineEndpoint()(
  'DELETE',
  '/trees/:treeId/members/:memberId',
  MEMBER_INPUT,
);

/** The previous owner becomes an editor. */
export const TRANSFER_OWNERSHIP = defineEndpoint()('PUT', '/trees/:treeId/owner', MEMBER_INPUT);

/** An address without a key gets a stable decoy, so the reply does not reveal who has an account. */
export const GET_INVITEE_KEY = defineEndpoint<{ publicKey: string }>()(
  'POST',
  '/trees/:treeId/invitee-key',
  TREE_INPUT.shape({ email: EMAIL_FIELD }),
);

export const CREATE_INVITE = defineEndpoint<{ inviteId: string; isMailSent: boolean }>()(
  'POST',
  '/trees/:treeId/invites',
  TREE_INPUT.concat(INVITEE_SCHEMA).shape({
    sealedRing: SEALED_RING_SCHEMA,
    linkRing: RING_PAYLOAD_FIELD,
    /** The language of the mail. The default is the one that the owner signed in with. */
    language: LANGUAGE_FIELD.optional(),
  }),
);

export const LIST_INVITES = defineEndpoint<Invite[]>()('GET', '/invites', object({}));

/** `sealedRing` is the link's ring, which the invitee has sealed to their own key. */
export const ACCEPT_INVITE = defineEndpoint()(
  'POST',
  '/invites/:inviteId/accept',
  INVITE_INPUT.shape({ sealedRing: SEALED_RING_SCHEMA.optional().default(undefined) }),
);

export const DECLINE_INVITE = defineEndpoint()('POST', '/invites/:inviteId/decline', INVITE_INPUT);
