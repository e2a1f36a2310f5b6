import type { HttpClient } from '../../api/client';
import type { Database } from '../../db/database';
import type { Device } from '../../lib/device';
import type { SyncStatus } from '../../store/syncSlice';

export interface SyncDependencies {
  api: HttpClient;
  database: Database;
  device: Pick<Device, 'getNow' | 'reportError'>;
  onStatusChange(change: Partial<SyncStatus>): void;
  /** Called once the server has refused the membership and will accept no more queued items. */
  onMembershipEnded(): Promise<void>;
}
