import type { Schedule } from '@domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyListMessage,
  FormScreen,
  ScreenLayout,
  useFormExit,
  useZodForm,
} from '../../../components';
import { usePermission, useService, useToday } from '../../../hooks';
import type { CustomerDetails } from '../../../hooks/queries/customers';
import { applySubscriptionEdit, createSubscription } from '../../../services/subscriptions';
import { CustomerDetailsLoader } from '../../shared/CustomerDetailsLoader';
import type { StackScreenProps } from '../../shared/params';
import {
  checkSubscriptionEdit,
  createEditBaseline,
  planSubscriptionEdit,
  previewEditedSchedule,
} from './subscriptionEditPlan';
import {
  createDefaultValues,
  newSubscriptionFormSchema,
  subscriptionFieldsSchema,
  toSubscriptionFields,
  type SubscriptionFormValues,
} from './subscriptionForm';
import { SubscriptionFormFields } from './SubscriptionFormFields';

function NewSubscriptionForm({
  details,
  defaultProductId,
}: {
  details: CustomerDetails;
  defaultProductId: string;
}): ReactElement {
  const { t } = useTranslation();
  const exitForm = useFormExit();
  const create = useService(createSubscription);
  const form = useZodForm(
    newSubscriptionFormSchema,
    createDefaultValues(defaultProductId, useToday()),
  );
  const customerId = details.customer.id;

  async function submitSubscription(values: SubscriptionFormValues): Promise<void> {
    await create({ ...toSubscriptionFields(values), customerId });
    exitForm();
  }

  function previewSchedule(values: SubscriptionFormValues): Schedule {
    return {
      subscription: { ...toSubscriptionFields(values), customerId, id: '' },
      versions: [],
      pauses: [],
      holidays: [],
    };
  }

  return (
    <FormScreen
      title={t('subscriptions.add')}
      subtitle={details.customer.name}
      form={form}
      onSubmit={submitSubscription}
    >
      <SubscriptionFormFields
        form={form}
        products={details.products}
        previewSchedule={previewSchedule}
      />
    </FormScreen>
  );
}

function EditSubscriptionForm({
  details,
  schedule,
}: {
  details: CustomerDetails;
  schedule: Schedule;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const exitForm = useFormExit();
  const applyEdit = useService(applySubscriptionEdit);
  const [baseline] = useState(() => createEditBaseline(schedule, details.deliveries, today));
  const form = useZodForm(
    subscriptionFieldsSchema.superRefine((values, context) =>
      checkSubscriptionEdit(baseline, values, context),
    ),
    baseline.values,
  );

  async function submitEdit(values: SubscriptionFormValues): Promise<void> {
    await applyEdit(planSubscriptionEdit(baseline, values));
    exitForm();
  }

  return (
    <FormScreen
      title={t('subscriptions.edit')}
      subtitle={details.customer.name}
      form={form}
      onSubmit={submitEdit}
    >
      <SubscriptionFormFields
        form={form}
        products={details.products}
        baseline={baseline}
        previewSchedule={(values) =>
          previewEditedSchedule(schedule, planSubscriptionEdit(baseline, values))
        }
      />
    </FormScreen>
  );
}

function NoProductsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAddProduct = usePermission('manage_catalogue');
  return (
    <ScreenLayout title={t('subscriptions.add')}>
      <EmptyListMessage
        icon="cube-outline"
        title={t('subscriptions.noProductsTitle')}
        message={t(
          canAddProduct ? 'subscriptions.noProductsMessage' : 'subscriptions.noProductsAskOwner',
        )}
        action={
          canAddProduct
            ? {
                label: t('subscriptions.addProduct'),
                onPress: () => navigation.navigate('ProductEditor'),
              }
            : undefined
        }
      />
    </ScreenLayout>
  );
}

export function SubscriptionEditorScreen({
  route: { params },
}: StackScreenProps<'SubscriptionEditor'>): ReactElement {
  function renderForm(details: CustomerDetails): ReactElement {
    const schedule = details.schedules.find(
      ({ subscription }) => subscription.id === params.subscriptionId,
    );
    if (schedule) return <EditSubscriptionForm details={details} schedule={schedule} />;
    const defaultProduct = details.products.find((product) => product.active);
    return defaultProduct ? (
      <NewSubscriptionForm details={details} defaultProductId={defaultProduct.id} />
    ) : (
      <NoProductsScreen />
    );
  }

  return <CustomerDetailsLoader customerId={params.customerId}>{renderForm}</CustomerDetailsLoader>;
}
