import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { requestSignInCode } from '../../api/auth';
import { getAccount, type Invitation } from '../../api/onboarding';
import type { RequestBody, ResponseBody } from '../../api/operations';
import { useDevice } from '../../lib/DeviceContext';
import { reportFailure } from '../../services/reportFailure';
import { loadAccount } from '../../services/session/signIn';
import { sessionActions } from '../../store/sessionSlice';
import { useAppSelector, useRuntime } from '../useRuntime';
import { useServerMutation, type ServerMutation } from '../useServerMutation';
import { useServerQuery } from '../useServerQuery';

const ACCOUNT_POLL_INTERVAL_MS = 30_000;

export type SignedInPhone = ResponseBody<'/me/sessions'>['items'][number];

/** Without `memberId`, the user's own phones. */
export function useSignedInPhones(memberId?: string): UseQueryResult<SignedInPhone[]> {
  return useServerQuery(['sessions', memberId], async (api) => {
    const { items } = await (memberId
      ? api.get('/members/{id}/sessions', { path: { id: memberId } })
      : api.get('/me/sessions'));
    return items;
  });
}

export function useSignOutPhone(memberId?: string): ServerMutation<string> {
  return useServerMutation((api, sessionId) =>
    memberId
      ? api.delete('/members/{id}/sessions/{sessionId}', { path: { id: memberId, sessionId } })
      : api.delete('/me/sessions/{id}', { path: { id: sessionId } }),
  );
}

export function useClearNewSignIn(): () => void {
  const { store } = useRuntime();
  return () => void store.dispatch(sessionActions.clearNewSignIn());
}

export function useChangeNumber(): ServerMutation<RequestBody<'/me/phone'>> {
  return useServerMutation((api, body) => api.post('/me/phone', { body }));
}

interface CodeConfirmation {
  /** Resolves with the user's number, to which the code went. */
  sendCode(): Promise<string>;
  confirmCode(code: string): Promise<void>;
}

/** Needs no membership. */
export function useCodeConfirmation(): CodeConfirmation {
  const { api } = useRuntime();
  return {
    async sendCode() {
      const { phone } = (await getAccount(api)).user;
      await requestSignInCode(api, phone);
      return phone;
    },
    confirmCode: (code) => api.post('/auth/confirm', { body: { code } }),
  };
}

/** A member's invitations from other businesses. They change no synced row, so each sync asks again. */
export function useOtherInvitations(): Invitation[] {
  const lastSyncedAt = useAppSelector(({ sync }) => sync.lastSyncedAt);
  const query = useServerQuery(['account', lastSyncedAt], getAccount, { keepsPreviousData: true });
  return query.data?.invitations ?? [];
}

/** Keeps the invitations of a user without a business current. */
export function useAccountPolling(): void {
  const runtime = useRuntime();
  const device = useDevice();
  useEffect(() => {
    function reloadAccount(): void {
      loadAccount(runtime).catch((error) => reportFailure(device, error, { operation: 'account' }));
    }
    const timer = setInterval(reloadAccount, ACCOUNT_POLL_INTERVAL_MS);
    const unsubscribe = device.addAppStateListener(
      (isForeground) => isForeground && reloadAccount(),
    );
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [runtime, device]);
}

export function useOperator(): UseQueryResult<ResponseBody<'/operator'>> {
  return useServerQuery(['operator'], (api) => api.get('/operator'));
}

export function usePrivacyPolicyUrl(): string {
  const { apiUrl } = useDevice();
  const language = useAppSelector(({ settings }) => settings.language);
  return `${apiUrl}/privacy?lang=${language}`;
}
