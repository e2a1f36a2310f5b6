import type { Schedule } from '@domain/schedule';
import { SUBSCRIPTION_DEFAULTS } from '@domain/subscription';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NIL as NIL_UUID } from 'uuid';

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
import { useQuestion } from '../../shared/QuestionSheet';
import { hasOverlap } from '../scheduleState';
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

const EDITOR_TITLES = {
  start: 'subscriptions.correctStart',
  newVersion: 'subscriptions.edit',
  storedVersion: 'subscriptions.editChange',
} as const;

interface DuplicateCheck {
  /** Resolves with true unless `schedule` newly repeats another and the user declines. */
  confirmSchedule: (schedule: Schedule, fromDate: string) => Promise<boolean>;
  questionSheet: ReactNode;
}

function useDuplicateCheck({ schedules }: CustomerDetails, original?: Schedule): DuplicateCheck {
  const { t } = useTranslation();
  const { askConfirmation, questionSheet } = useQuestion();

  async function confirmSchedule(schedule: Schedule, fromDate: string): Promise<boolean> {
    const isDuplicate = schedules
      .filter(({ subscription }) => subscription.id !== schedule.subscription.id)
      .filter((other) => !original || !hasOverlap(original, other, fromDate))
      .some((other) => hasOverlap(schedule, other, fromDate));
    if (!isDuplicate) return true;
    return askConfirmation({
      title: t('subscriptions.duplicateTitle'),
      message: t('subscriptions.duplicateMessage'),
      confirmLabel: t('subscriptions.keepBoth'),
    });
  }

  return { confirmSchedule, questionSheet };
}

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
  const { confirmSchedule, questionSheet } = useDuplicateCheck(details);
  const customerId = details.customer.id;

  async function submitSubscription(values: SubscriptionFormValues): Promise<void> {
    if (!(await confirmSchedule(previewSchedule(values), values.startDate))) return;
    await create({ ...toSubscriptionFields(values), customerId });
    exitForm();
  }

  function previewSchedule(values: SubscriptionFormValues): Schedule {
    return {
      subscription: {
        ...SUBSCRIPTION_DEFAULTS,
        ...toSubscriptionFields(values),
        customerId,
        id: NIL_UUID,
      },
      customer: details.customer,
      versions: [],
      pauses: [],
      holidays: [],
      issues: [],
    };
  }

  return (
    <FormScreen
      title={t('subscriptions.add')}
      subtitle={details.customer.name}
      form={form}
      onSubmit={submitSubscription}
    >
      <SubscriptionFormFields form={form} details={details} previewSchedule={previewSchedule} />
      {questionSheet}
    </FormScreen>
  );
}

function EditSubscriptionForm({
  details,
  schedule,
  effectiveFrom,
}: {
  details: CustomerDetails;
  schedule: Schedule;
  effectiveFrom: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const exitForm = useFormExit();
  const applyEdit = useService(applySubscriptionEdit);
  const [initialBaseline] = useState(() =>
    createEditBaseline(schedule, details.deliveries, today, effectiveFrom),
  );
  // A new version is compared with the latest schedule, which a sync can change during the edit.
  const baseline =
    initialBaseline.target === 'newVersion' ? { ...initialBaseline, schedule } : initialBaseline;
  const { confirmSchedule, questionSheet } = useDuplicateCheck(details, schedule);
  const form = useZodForm(
    subscriptionFieldsSchema.superRefine((values, context) =>
      checkSubscriptionEdit(baseline, values, context, t('subscriptions.unchangedOnDate')),
    ),
    baseline.values,
  );

  async function submitEdit(values: SubscriptionFormValues): Promise<void> {
    const edit = planSubscriptionEdit(baseline, values);
    if (!(await confirmSchedule(previewEditedSchedule(schedule, edit), values.startDate))) return;
    await applyEdit(edit);
    exitForm();
  }

  return (
    <FormScreen
      title={t(effectiveFrom ? EDITOR_TITLES[baseline.target] : 'subscriptions.edit')}
      subtitle={details.customer.name}
      form={form}
      onSubmit={submitEdit}
    >
      <SubscriptionFormFields
        form={form}
        details={details}
        baseline={baseline}
        previewSchedule={(values) =>
          previewEditedSchedule(schedule, planSubscriptionEdit(baseline, values))
        }
      />
      {questionSheet}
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
    if (schedule)
      return (
        <EditSubscriptionForm
          details={details}
          schedule={schedule}
          effectiveFrom={params.effectiveFrom}
        />
      );
    const defaultProduct = details.products.find((product) => product.active);
    return defaultProduct ? (
      <NewSubscriptionForm details={details} defaultProductId={defaultProduct.id} />
    ) : (
      <NoProductsScreen />
    );
  }

  return <CustomerDetailsLoader customerId={params.customerId}>{renderForm}</CustomerDetailsLoader>;
}
