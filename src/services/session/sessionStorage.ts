import type { Member } from '@domain/member';
import { v5 as createUuidV5 } from 'uuid';

import type { Tokens, TokenStore } from '../../api/authentication';
import type { SecureStore } from '../../lib/device';

const TOKENS_KEY = 'tokens';
const USER_ID_KEY = 'userId';

/** A restore can lose a user's and a member's id, but not their business or number. */
type MemberIdentity = Pick<Member, 'businessId' | 'phone'>;

function getKeptMemberKey({ businessId, phone }: MemberIdentity): string {
  return `keptMemberId.${createUuidV5(`${businessId}:${phone}`, createUuidV5.URL)}`;
}

export interface SessionStorage extends TokenStore {
  loadTokens(): Promise<Tokens | null>;
  loadUserId(): Promise<string | null>;
  saveUserId(userId: string | null): Promise<void>;
  /** The membership whose database the current user has on this phone. It outlives a session. */
  loadMemberId(): Promise<string | null>;
  saveMemberId(memberId: string | null): Promise<void>;
  /** The membership whose database was kept for this person's return to this business. */
  loadKeptMemberId(member: MemberIdentity): Promise<string | null>;
  saveKeptMemberId(member: MemberIdentity, memberId: string | null): Promise<void>;
}

export function createSessionStorage(secureStore: SecureStore): SessionStorage {
  let currentTokens: Tokens | null = null;

  function saveItem(key: string, value: string | null): Promise<void> {
    return value === null ? secureStore.deleteItem(key) : secureStore.setItem(key, value);
  }

  async function loadMemberIdKey(): Promise<string | null> {
    const userId = await secureStore.getItem(USER_ID_KEY);
    return userId && `memberId.${userId}`;
  }

  return {
    getTokens: () => currentTokens,
    async loadTokens() {
      const json = await secureStore.getItem(TOKENS_KEY);
      currentTokens = json === null ? null : (JSON.parse(json) as Tokens);
      return currentTokens;
    },
    async saveTokens(tokens) {
      // Using new tokens invalidates the old ones, so they are stored before anything can use them.
      await saveItem(TOKENS_KEY, tokens && JSON.stringify(tokens));
      currentTokens = tokens;
    },
    setAccessToken(accessToken) {
      currentTokens &&= { ...currentTokens, accessToken };
    },
    loadUserId: () => secureStore.getItem(USER_ID_KEY),
    saveUserId: (userId) => saveItem(USER_ID_KEY, userId),
    loadKeptMemberId: (member) => secureStore.getItem(getKeptMemberKey(member)),
    saveKeptMemberId: (member, memberId) => saveItem(getKeptMemberKey(member), memberId),
    async loadMemberId() {
      const key = await loadMemberIdKey();
      return key && secureStore.getItem(key);
    },
    async saveMemberId(memberId) {
      const key = await loadMemberIdKey();
      if (key) await saveItem(key, memberId);
    },
  };
}
