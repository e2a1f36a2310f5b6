import { IMPORT_KINDS, type ImportKind } from './importFields.ts';
import { hasPermission, type MemberAccess, type Permission } from './permissions.ts';

/** Reports and exports show the amounts of the whole business, so they need both flags. */
export const REPORT_PERMISSIONS: readonly Permission[] = ['view_billing', 'view_all_routes'];

/** These exports also need `manage_accounts`. */
export const ACCOUNT_EXPORT_KINDS = [
  'profit',
  'suppliers',
  'costs',
  'expenses',
  'round-goods',
  'round-cash',
] as const;

export function isAccountExport(kind: string): boolean {
  return ACCOUNT_EXPORT_KINDS.some((accountKind) => accountKind === kind);
}

/** An import needs every flag that entering the same rows by hand needs. */
export const IMPORT_PERMISSIONS: Record<ImportKind, readonly Permission[]> = {
  customers: ['manage_customers', 'manage_subscriptions', 'manage_payments', 'view_all_routes'],
  products: ['manage_catalogue'],
};

export function canViewReports(member: MemberAccess): boolean {
  return REPORT_PERMISSIONS.every((flag) => hasPermission(member, flag));
}

export function listImportKinds(member: MemberAccess): ImportKind[] {
  return IMPORT_KINDS.filter((kind) =>
    IMPORT_PERMISSIONS[kind].every((flag) => hasPermission(member, flag)),
  );
}
