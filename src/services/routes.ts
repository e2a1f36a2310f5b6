import type { PayloadInput } from '@domain/entities';

import { getRow } from '../db/rows';
import { enqueueEdit, enqueueWrite, type SaveInput, type ServiceContext } from './serviceContext';

/** Returns the route's id. */
export async function saveRoute(
  context: ServiceContext,
  input: SaveInput<'route'>,
): Promise<string> {
  const stored =
    input.id === undefined ? undefined : await getRow(context.transaction, 'routes', input.id);
  return enqueueEdit(context, 'route', input, stored);
}

/** The route's customers stay, without a route. */
export function deleteRoute(context: ServiceContext, id: string): Promise<void> {
  return enqueueWrite(context, 'route', { id, isDeleted: true, actionDate: context.today });
}

export function reorderStops(
  context: ServiceContext,
  input: PayloadInput<'stopOrder'>,
): Promise<void> {
  return enqueueWrite(context, 'stopOrder', input);
}

/** Saves the route's fields and, if `customerIds` is given, its stop order. */
export async function saveRouteWithStops(
  context: ServiceContext,
  { customerIds, ...fields }: SaveInput<'route'> & { customerIds?: string[] },
): Promise<void> {
  const routeId = await saveRoute(context, fields);
  if (customerIds) await reorderStops(context, { routeId, customerIds });
}

/** Takes every field of the holiday, also when `id` names a stored one. */
export function saveHoliday(
  context: ServiceContext,
  {
    id = context.createUuid(),
    routeId = null,
    productId = null,
    note = null,
    ...dates
  }: SaveInput<'holiday'>,
): Promise<void> {
  return enqueueWrite(context, 'holiday', { ...dates, id, routeId, productId, note });
}

export function deleteHoliday(context: ServiceContext, id: string): Promise<void> {
  return enqueueWrite(context, 'holiday', { id, isDeleted: true });
}
