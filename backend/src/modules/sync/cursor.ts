import { NIL as NIL_UUID } from 'uuid';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../../http/pagination.ts';
import type { MemberRequestContext } from '../../http/requestContext.ts';

const counterField = z.int().min(0);

const changeKeySchema = z.object({
  version: counterField,
  sourceIndex: counterField,
  id: z.guid(),
});
/** Changes are ordered by `version`, then `sourceIndex`, then `id`. */
export type ChangeKey = z.infer<typeof changeKeySchema>;

const positionSchema = z.object({
  /** The first key that the phone has not received. */
  nextKey: changeKeySchema,
  /** During a full sync: by source index, the version below which there is nothing to send. */
  minVersions: z.array(counterField),
});
export type SyncPosition = z.infer<typeof positionSchema>;

const cursorSchema = positionSchema.extend({
  epoch: z.string(),
  memberId: z.string(),
  scopeVersion: counterField,
});

type CursorOwner = Pick<MemberRequestContext, 'member' | 'business'>;

export function getVersionStartPosition(version: number): SyncPosition {
  return { nextKey: { version, sourceIndex: 0, id: NIL_UUID }, minVersions: [] };
}

/** True for the position after a last page. */
export function isVersionStart({ nextKey, minVersions }: SyncPosition): boolean {
  return nextKey.sourceIndex === 0 && nextKey.id === NIL_UUID && minVersions.length === 0;
}

export function encodeSyncCursor(
  { member, business }: CursorOwner,
  position: SyncPosition,
): string {
  return encodeCursor({
    ...position,
    epoch: business.syncEpoch,
    memberId: member.id,
    scopeVersion: member.scopeVersion,
  } satisfies z.infer<typeof cursorSchema>);
}

/** Returns null when `cursor` is from another member, another scope, or before a database restore. */
export function decodeSyncCursor(
  { member, business }: CursorOwner,
  cursor: string,
): SyncPosition | null {
  const { epoch, memberId, scopeVersion, ...position } = decodeCursor(cursorSchema, cursor);
  const isValid =
    epoch === business.syncEpoch &&
    memberId === member.id &&
    scopeVersion === member.scopeVersion &&
    position.nextKey.version <= business.syncVersion + 1;
  return isValid ? position : null;
}
