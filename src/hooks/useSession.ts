import { hasPermission, type Permission } from '@domain/permissions';
import type { Business, Member } from '@domain/rows';

import type { Membership, SessionStatus } from '../store/sessionSlice';
import { useAppSelector } from './useAppSelector';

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
