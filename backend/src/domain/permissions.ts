import type { MemberRole } from './enums.ts';
import { HttpError } from './httpError.ts';

export const PERMISSIONS = [
  'mark_deliveries',
  'collect_cash',
  'view_dues',
  'view_all_routes',
  'manage_customers',
  'manage_subscriptions',
  'manage_stock',
  'manage_payments',
  'view_billing',
  'manage_catalogue',
  'manage_routes',
  'manage_billing',
  'manage_accounts',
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
  manage_accounts: ['view_billing', 'view_all_routes', 'manage_stock'],
};

export interface MemberAccess {
  role: MemberRole;
  perms: readonly Permission[];
  routeIds: readonly string[];
}

/** True if another flag of `perms` already allows everything that `permission` does. */
export function isPermissionImplied(perms: readonly Permission[], permission: Permission): boolean {
  return permission === 'view_dues' && perms.includes('view_billing');
}

export function hasPermission(
  { role, perms }: Omit<MemberAccess, 'routeIds'>,
  permission: Permission,
): boolean {
  return role === 'owner' || perms.includes(permission) || isPermissionImplied(perms, permission);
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

/** Throws 403 FORBIDDEN unless the member has the flag, or one of the listed flags. */
export function requirePermission(
  member: MemberAccess,
  permission: Permission | readonly Permission[],
): void {
  const permissions = [permission].flat();
  if (permissions.some((flag) => hasPermission(member, flag))) return;
  throw new HttpError(403, 'FORBIDDEN', `member lacks permission ${permissions.join(' or ')}`);
}

export function requireRouteAccess(member: MemberAccess, routeId: string | null): void {
  if (canAccessRoute(member, routeId)) return;
  throw new HttpError(403, 'ROUTE_NOT_ASSIGNED', 'route is not assigned to the member');
}
