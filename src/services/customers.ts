import { getRow } from '../db/rows';
import { enqueueEdit, enqueueWrite, type SaveInput, type ServiceContext } from './serviceContext';
import { createSubscription, type NewSubscriptionInput } from './subscriptions';

interface QuickAddInput {
  customer: Omit<SaveInput<'customer'>, 'id'>;
  subscriptions: readonly Omit<NewSubscriptionInput, 'customerId'>[];
}

/** Opening values apply only to a new customer. Returns the customer's id. */
export async function saveCustomer(
  context: ServiceContext,
  input: SaveInput<'customer'>,
): Promise<string> {
  if (input.id === undefined) return enqueueEdit(context, 'customer', input);
  const { openingBalancePaise, depositPaise, openingContainers, ...fields } = input;
  return enqueueEdit(
    context,
    'customer',
    fields,
    await getRow(context.transaction, 'customers', input.id),
  );
}

/** Creates a customer together with their subscriptions. Returns the customer's id. */
export async function quickAddCustomer(
  context: ServiceContext,
  { customer, subscriptions }: QuickAddInput,
): Promise<string> {
  const customerId = await saveCustomer(context, customer);
  for (const subscription of subscriptions)
    await createSubscription(context, { ...subscription, customerId });
  return customerId;
}

export function deleteCustomer(context: ServiceContext, id: string): Promise<void> {
  return enqueueWrite(context, 'customer', { id, isDeleted: true, actionDate: context.today });
}
