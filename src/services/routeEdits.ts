import type { ServiceContext } from './serviceContext';
import type { SaveInput } from './inputs';
import { reorderStops, saveRoute } from './routes';

/** Saves the route's fields and, if `customerIds` is given, its stop order. */
export async function saveRouteWithStops(
  context: ServiceContext,
  { customerIds, ...fields }: SaveInput<'route'> & { customerIds?: string[] },
): Promise<void> {
  const routeId = await saveRoute(context, fields);
  if (customerIds) await reorderStops(context, { routeId, customerIds });
}
