import type { Business } from '@domain/business';
import type { Member } from '@domain/member';
import { hasPermission, type Permission } from '@domain/permissions';
import { useCallback } from 'react';

import type { Runtime } from '../services/session/runtime';
import type { Membership, SessionStatus } from '../store/sessionSlice';
import { useAppSelector, useRuntime } from './useRuntime';

export function useSessionStatus(): SessionStatus {
  return useAppSelector(({ session }) => session.status);
}

function useMembership(): Membership {
  const membership = useAppSelector(({ session }) => session.membership);
  if (!membership)
    throw new Error('useMembership was called while the session status is not active');
  return membership;
}

export function useMember(): Member {
  return useMembership().member;
}

export function useBusiness(): Business {
  return useMembership().business;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useMember(), permission);
}

/** Binds a function of `services/session`, such as `signOut`, to the app's runtime. */
export function useSessionAction<Input = void>(
  action: (runtime: Runtime, input: Input) => Promise<void>,
): (input: Input) => Promise<void> {
  const runtime = useRuntime();
  return useCallback((input) => action(runtime, input), [runtime, action]);
}
