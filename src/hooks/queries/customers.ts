import type { Customer } from '@domain/customer';
import type { UseQueryResult } from '@tanstack/react-query';

import {
  findCustomerDetails,
  getCustomerDirectory,
  getCustomerFormData,
  type CustomerDetails,
  type CustomerDirectory,
  type CustomerFormData,
  type ProductSchedule,
} from '../../db/queries/customers';
import { listCustomers } from '../../db/queries/masterData';
import { selectRowsByIds } from '../../db/rows';
import { useLocalQuery } from '../useLocalQuery';
import { useToday } from '../useToday';

export type { CustomerDetails, CustomerDirectory, CustomerFormData, ProductSchedule };

/** Returns the customer `customerId` if the phone has it, or without an id, every customer. */
export function useCustomers(customerId?: string): UseQueryResult<Customer[]> {
  return useLocalQuery(['customers', customerId], (reader) =>
    customerId ? selectRowsByIds(reader, 'customers', [customerId]) : listCustomers(reader),
  );
}

export function useCustomerDirectory(): UseQueryResult<CustomerDirectory> {
  return useLocalQuery(['customerDirectory'], getCustomerDirectory, {
    tables: ['customers', 'routes'],
  });
}

export function useCustomerDetails(customerId: string): UseQueryResult<CustomerDetails | null> {
  const today = useToday();
  return useLocalQuery(['customerDetails', customerId], (reader) =>
    findCustomerDetails(reader, customerId, today),
  );
}

export function useCustomerFormData(customerId?: string): UseQueryResult<CustomerFormData> {
  return useLocalQuery(['customerFormData', customerId], (reader) =>
    getCustomerFormData(reader, customerId),
  );
}

/** Adding a customer does not read this again, so the products keep their order. */
export function useQuickAddFormData(): UseQueryResult<CustomerFormData> {
  return useLocalQuery(['quickAddFormData'], getCustomerFormData, {
    tables: ['routes', 'products'],
  });
}
