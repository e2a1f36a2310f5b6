import type { MemberRole } from './enums.ts';

export const PERMISSIONS = [
  'mark_deliveries',
  'collect_cash',
  'view_all_routes',
  'manage_customers',
  'manage_subscriptions',
  'manage_stock',
  'manage_payments',
  'view_billing',
  'manage_catalogue',
  'manage_routes',
  'manage_billing',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const DEFAULT_PERMISSIONS: Record<MemberRole, readonly Permission[]> = {
  owner: PERMISSIONS,
  manager: [
    'mark_deliveries',
    'collect_cash',
    'view_all_routes',
    'manage_customers',
    'manage_subscriptions',
    'manage_stock',
    'manage_payments',
    'view_billing',
  ],
  staff: ['mark_deliveries', 'collect_cash'],
};

/** A flag that edits amounts, or every route, is unusable without the flag that shows them. */
const PREREQUISITES: Partial<Record<Permission, readonly Permission[]>> = {
  manage_payments: ['view_billing'],
  manage_catalogue: ['view_billing', 'view_all_routes'],
  manage_routes: ['view_all_routes'],
  manage_billing: ['view_billing', 'view_all_routes'],
};

export interface MemberAccess {
  role: MemberRole;
  perms: readonly Permission[];
  routeIds: readonly string[];
}

export function hasPermission(member: MemberAccess, permission: Permission): boolean {
  return member.role === 'owner' || member.perms.includes(permission);
}

/** A null `routeId` is a customer without a route, visible only with `view_all_routes`. */
export function canAccessRoute(member: MemberAccess, routeId: string | null): boolean {
  return (
    hasPermission(member, 'view_all_routes') ||
    (routeId !== null && member.routeIds.includes(routeId))
  );
}

/** Returns `perms` with every prerequisite added, without duplicates, in `PERMISSIONS` order. */
export function addPrerequisites(perms: readonly Permission[]): Permission[] {
  const granted = new Set(perms.flatMap((flag) => [flag, ...(PREREQUISITES[flag] ?? [])]));
  return PERMISSIONS.filter((flag) => granted.has(flag));
}

/** Returns `perms` without `revoked` and without the flags that depend on it. */
export function revokePermission(perms: readonly Permission[], revoked: Permission): Permission[] {
  return perms.filter((flag) => flag !== revoked && !PREREQUISITES[flag]?.includes(revoked));
}
