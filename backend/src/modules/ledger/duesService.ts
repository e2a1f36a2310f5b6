import type { MemberReadContext } from '../../db/contexts.ts';
import { loadOffsetPage } from '../../http/pagination.ts';
import { searchCustomerIds } from '../customers/index.ts';
import { selectDues, sumDues } from './duesRepository.ts';
import type { DuesPage, DuesQuery } from './duesSchemas.ts';

export async function listDues(
  context: MemberReadContext,
  { cursor, limit, sort, routeId, search }: DuesQuery,
): Promise<DuesPage> {
  const customerIds = search ? await searchCustomerIds(context, search) : undefined;
  const filter = { routeId, customerIds };
  const page = await loadOffsetPage({ cursor, limit }, (range) =>
    selectDues(context, filter, sort, range),
  );
  return { ...page, ...(await sumDues(context, filter)) };
}
