import type { MemberRecord } from '../db/contexts.ts';
import type { Dependencies } from '../runtime/dependencies.ts';
import type { Language } from '../domain/enums.ts';

export interface AuthenticatedUser {
  id: string;
  phone: string;
  language: Language;
}

export interface SessionState {
  codeEnteredAt: Date | null;
  revokedBusinessIds: string[];
}

/** Read with the member in the authentication query, so an idle pull needs no query of its own. */
export interface BusinessSyncState {
  syncVersion: number;
  nonMarkVersion: number;
  syncEpoch: string;
  restoreVersion: number;
  restoredAt: Date | null;
  isTeamConfirmed: boolean;
  generatedThroughDate: string;
  dormantSinceDate: string | null;
  hasMonthlyRates: boolean;
}

export interface PublicRequestContext extends Dependencies {
  /** The caller's IPv4 address or IPv6 /64. */
  clientNetwork: string;
  userAgent?: string;
  /** Aborts if the connection closes before the response is complete. */
  disconnectSignal: AbortSignal;
}

export interface UserRequestContext extends PublicRequestContext {
  user: AuthenticatedUser;
  sessionId: string;
  session: SessionState;
}

export interface MemberRequestContext extends UserRequestContext {
  member: MemberRecord;
  business: BusinessSyncState;
}

export interface RequestContextByAccess {
  public: PublicRequestContext;
  /** Signed in, with or without a business. */
  user: UserRequestContext;
  member: MemberRequestContext;
  owner: MemberRequestContext;
  /** Also admits a removed or unconfirmed member, so the handler must return no rows. */
  memberOrRemoved: MemberRequestContext;
}

export type Access = keyof RequestContextByAccess;
