import { deleteCustomer, saveCustomer } from '../../../src/services/customers';
import { requestDeletion } from '../model/deletions';
import { recordActivation, recordFieldEdits } from '../model/editOrder';
import * as scheduleEdits from '../model/scheduleEdits';
import { BILLING_CYCLES, getEntry } from '../model/state';
import {
  pickAmountPaise,
  pickEditedValues,
  pickId,
  pickName,
  pickOptionalId,
  pickRow,
  type ActionContext,
  type UserAction,
} from './picks';
import { subscribeCustomer } from './subscriptionActions';

/** Some customers have no opening values, so that they can be deleted. */
export async function addCustomer(context: ActionContext): Promise<void> {
  const hasHistory = context.random.getBoolean(0.75);
  const balancePaise = hasHistory ? pickAmountPaise(context) : 0;
  const depositPaise = hasHistory ? pickAmountPaise(context) : 0;
  const bottleCount = hasHistory ? context.random.getInteger(0, 3) : 0;
  const routeId = await pickOptionalId(context, 'routes');
  const billingCycle = context.random.pickItem(BILLING_CYCLES);
  const customerId = await saveCustomer(context, {
    name: pickName(context),
    billingCycle,
    routeId,
    openingBalancePaise: balancePaise,
    depositPaise,
    openingContainers: { bottle: bottleCount },
  });
  await context.recordIntent((model) => {
    scheduleEdits.addCustomer(model, customerId, routeId);
    getEntry(model.customers, customerId).billingCycle = billingCycle;
    model.entries.set(customerId, { customerId, balancePaise, depositPaise, bottleCount });
  });
  await subscribeCustomer(context, customerId);
}

async function editCustomer(context: ActionContext): Promise<void> {
  const changes = [
    { name: pickName(context) },
    { afterCustomerId: await pickOptionalId(context, 'customers') },
  ];
  await saveCustomer(context, {
    id: await pickId(context, 'customers'),
    ...context.random.pickItem(changes),
  });
}

async function changeBillingTerms(context: ActionContext): Promise<void> {
  const { id, ...shown } = await pickRow(context, 'customers');
  const { random } = context;
  const edited = random.getBoolean()
    ? pickEditedValues({ monthlyChargePaise: pickAmountPaise(context) }, shown)
    : pickEditedValues({ billingCycle: random.pickItem(BILLING_CYCLES) }, shown);
  await saveCustomer(context, { ...edited, id });
  await context.recordIntent((model) =>
    Object.assign(getEntry(model.customers, id), recordFieldEdits(model, id, edited)),
  );
}

async function moveCustomer(context: ActionContext): Promise<void> {
  const { id, ...shown } = await pickRow(context, 'customers');
  const { routeId = null } = pickEditedValues(
    { routeId: await pickOptionalId(context, 'routes') },
    shown,
  );
  await saveCustomer(context, { id, routeId });
  await context.recordIntent((model) =>
    scheduleEdits.moveCustomer(model, id, routeId, context.date),
  );
}

async function toggleCustomer(context: ActionContext): Promise<void> {
  const { id, active } = await pickRow(context, 'customers');
  await saveCustomer(context, { id, active: !active });
  await context.recordIntent((model) => {
    if (!recordActivation(model, id, !active)) return;
    if (active) scheduleEdits.deactivateCustomer(model, id, context.date);
    else model.deactivatedDates.delete(id);
  });
}

async function removeCustomer(context: ActionContext): Promise<void> {
  const id = await pickId(context, 'customers');
  await deleteCustomer(context, id);
  await context.recordIntent((model) => requestDeletion(model, id, context.date));
}

export const CUSTOMER_ACTIONS: UserAction[] = [
  { run: addCustomer, permission: 'manage_customers', weight: 3 },
  { run: editCustomer, permission: 'manage_customers', weight: 2 },
  { run: changeBillingTerms, permission: 'manage_customers', weight: 3 },
  { run: moveCustomer, permission: 'manage_customers', weight: 4 },
  { run: toggleCustomer, permission: 'manage_customers', weight: 1 },
  { run: removeCustomer, permission: 'manage_customers', weight: 1 },
];
