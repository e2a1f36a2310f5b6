import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppErrorCode } from '../api/appError';
import type { OutboxCounts } from '../db/outbox';

export interface SyncStatus extends OutboxCounts {
  isSyncing: boolean;
  /** Why the last sync failed. Null after one that succeeded. */
  errorCode: AppErrorCode | null;
  isClockSkewed: boolean;
  /** False on the owner's phone, from a restore of the server until they confirm the team. */
  isTeamConfirmed: boolean;
  lastSyncedAt: string | null;
  /** The progress of a pull that has several pages. */
  receivedRowCount: number;
  /** The business's `syncVersion` at the last pull. */
  serverVersion: number | null;
}

const initialState: SyncStatus = {
  unsyncedCount: 0,
  rejectedCount: 0,
  isSyncing: false,
  errorCode: null,
  isClockSkewed: false,
  isTeamConfirmed: true,
  lastSyncedAt: null,
  receivedRowCount: 0,
  serverVersion: null,
};

export const { actions: syncActions, reducer: syncReducer } = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    resetStatus: () => initialState,
    updateStatus(state, { payload }: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state, payload);
    },
  },
});
