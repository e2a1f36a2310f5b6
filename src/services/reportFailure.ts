import { getErrorCode, type AppErrorCode } from '../api/appError';
import type { Device, ErrorContext } from '../lib/device';

/** These occur in normal use and indicate no defect. */
const UNREPORTED_CODES: readonly AppErrorCode[] = [
  'OFFLINE',
  'UNAUTHENTICATED',
  'MEMBER_REMOVED',
  'MEMBERSHIP_REQUIRED',
  'TEAM_UNCONFIRMED',
  'APP_UPDATE_REQUIRED',
  'SERVER_UPDATE_REQUIRED',
];

export function reportFailure(
  device: Pick<Device, 'reportError'>,
  error: unknown,
  context: ErrorContext,
): void {
  const code = getErrorCode(error);
  if (!UNREPORTED_CODES.includes(code)) device.reportError(error, { ...context, code });
}
