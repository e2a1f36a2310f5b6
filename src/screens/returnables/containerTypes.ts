import { getHeldCount, type HeldCounts } from '@domain/containers';
import { CONTAINER_TYPES, type ContainerType } from '@domain/enums';
import type { Product } from '@domain/rows';

/** Returns the types that a product uses or that `customer` has a count of. */
export function listContainerTypes(
  products: readonly Product[],
  customer?: HeldCounts,
): ContainerType[] {
  return CONTAINER_TYPES.filter(
    (type) =>
      products.some((product) => product.returnableType === type) ||
      (customer !== undefined && getHeldCount(customer, type) !== 0),
  );
}
