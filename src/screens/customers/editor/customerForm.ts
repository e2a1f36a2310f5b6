import { BILLING_CYCLES } from '@domain/billingCycles';
import { CUSTOMER_DEFAULTS, type Customer } from '@domain/customer';
import { LANGUAGES } from '@domain/enums';
import {
  addressField,
  amountPaiseField,
  containerCountField,
  gstinField,
  idField,
  nameField,
  noteField,
  phoneField,
  shortTextField,
} from '@domain/fields';
import { pickChangedFields } from '@domain/writes';
import { z } from 'zod';

import type { SaveInput } from '../../../services/serviceContext';

const openingBalanceSchema = z.object({
  openingAmountPaise: amountPaiseField.nullable(),
  openingKind: z.enum(['due', 'advance']),
});

/** The fields that Quick add shares with the full editor. */
export const basicCustomerSchema = openingBalanceSchema.extend({
  name: nameField,
  phone: phoneField.nullable(),
  addressLine: addressField,
  building: shortTextField.nullable(),
  flat: shortTextField.nullable(),
  deliveryInstruction: addressField.nullable(),
  routeId: idField.nullable(),
});

export const customerFormSchema = basicCustomerSchema.extend({
  landmark: shortTextField.nullable(),
  /** An id is the customer of the preceding stop. */
  position: z.union([z.enum(['first', 'last', 'unchanged']), idField]),
  notes: noteField.nullable(),
  language: z.enum(LANGUAGES).nullable(),
  gstin: gstinField.nullable(),
  monthlyChargePaise: amountPaiseField.nullable(),
  billingCycle: z.enum(BILLING_CYCLES),
  openingDepositPaise: amountPaiseField.nullable(),
  openingContainers: z.object({
    bottle: containerCountField.nullable(),
    can: containerCountField.nullable(),
    crate: containerCountField.nullable(),
  }),
});

export type CustomerFormValues = z.infer<typeof customerFormSchema>;

export const NEW_CUSTOMER_VALUES: CustomerFormValues = {
  ...CUSTOMER_DEFAULTS,
  name: '',
  position: 'last',
  openingAmountPaise: null,
  openingKind: 'due',
  openingDepositPaise: null,
  openingContainers: { bottle: null, can: null, crate: null },
};

export function toFormValues(customer: Customer): CustomerFormValues {
  return { ...NEW_CUSTOMER_VALUES, ...customer, position: 'unchanged' };
}

export function getOpeningBalancePaise({
  openingAmountPaise,
  openingKind,
}: z.infer<typeof openingBalanceSchema>): number | undefined {
  if (!openingAmountPaise) return undefined;
  return openingKind === 'due' ? openingAmountPaise : -openingAmountPaise;
}

function getAfterCustomerId(position: string): string | null | undefined {
  if (position === 'last' || position === 'unchanged') return undefined;
  return position === 'first' ? null : position;
}

function toCustomerFields(values: CustomerFormValues): SaveInput<'customer'> {
  const {
    position,
    openingAmountPaise,
    openingKind,
    openingDepositPaise,
    openingContainers,
    ...fields
  } = values;
  const { bottle, can, crate } = openingContainers;
  return {
    ...fields,
    afterCustomerId: getAfterCustomerId(position),
    openingBalancePaise: getOpeningBalancePaise({ openingAmountPaise, openingKind }),
    depositPaise: openingDepositPaise ?? undefined,
    openingContainers: { bottle: bottle ?? 0, can: can ?? 0, crate: crate ?? 0 },
  };
}

/**
 * Returns only the fields that differ from `original`, the customer as it was when the form
 * opened, so that a field changed on another phone since then is not reverted.
 */
export function toSaveInput(
  values: CustomerFormValues,
  original: Customer | undefined,
): SaveInput<'customer'> {
  const originalValues = original ? toFormValues(original) : NEW_CUSTOMER_VALUES;
  return {
    ...pickChangedFields(toCustomerFields(values), toCustomerFields(originalValues)),
    id: original?.id,
  };
}
