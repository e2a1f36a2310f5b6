import { getEarliestChangeDate } from '@domain/backdating';
import { dateField } from '@domain/fields';
import type { Product } from '@domain/product';
import { buildProductIssue } from '@domain/productIssue';
import { getExpectedQuantity, type Schedule } from '@domain/schedule';
import { getTermsInForce, isIssuePattern } from '@domain/terms';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Column, FieldFrame, FormSheet, InlineNotice, useZodForm } from '../../../components';
import { useFormatters, useService, useToday } from '../../../hooks';
import { useIssueSchedules } from '../../../hooks/queries/productIssues';
import { saveProductIssue } from '../../../services/subscriptions';
import { EffectiveDateField } from '../EffectiveDateField';
import { PlannedChangeNotice } from '../PlannedChangeNotice';

interface IssueListProps {
  product: Product;
  /** The dates of the product's stored issues, latest first. */
  issueDates: readonly string[];
}

interface IssueSheetProps extends IssueListProps {
  onClose: () => void;
}

function countRecipients(schedules: readonly Schedule[], productId: string, date: string): number {
  const issues = [buildProductIssue(productId, date)];
  const dueSchedules = schedules.filter(
    (schedule) =>
      isIssuePattern(getTermsInForce(schedule, date)) &&
      getExpectedQuantity({ ...schedule, issues }, date) > 0,
  );
  return new Set(dueSchedules.map(({ subscription }) => subscription.customerId)).size;
}

/** Adds an issue, or moves the one of `previousDeliveryDate`. */
function IssueDateSheet({
  product: { id: productId, name },
  issueDates,
  previousDeliveryDate,
  onClose,
  children,
}: PropsWithChildren<IssueSheetProps & { previousDeliveryDate?: string }>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const saveIssue = useService(saveProductIssue);
  const { data: schedules } = useIssueSchedules(productId);
  const isUnusedDate = (date: string): boolean =>
    date === previousDeliveryDate || !issueDates.includes(date);
  const form = useZodForm(
    z.object({
      deliveryDate: dateField.refine(isUnusedDate, t('subscriptions.issues.alreadyEntered')),
    }),
    { deliveryDate: previousDeliveryDate ?? today },
  );
  const date = useWatch({ control: form.control, name: 'deliveryDate' });
  const recipientCount = schedules && countRecipients(schedules, productId, date);

  return (
    <FormSheet
      title={t(previousDeliveryDate ? 'subscriptions.issues.move' : 'subscriptions.issues.add')}
      subtitle={name}
      form={form}
      submitLabel={t(previousDeliveryDate ? 'common.save' : 'subscriptions.issues.submit')}
      onSubmit={({ deliveryDate }) => saveIssue({ productId, deliveryDate, previousDeliveryDate })}
      onClose={onClose}
    >
      <EffectiveDateField
        control={form.control}
        name="deliveryDate"
        label={t('subscriptions.issues.deliveryDate')}
        canHaveMarks={date < today}
      />
      {recipientCount !== undefined && (
        <InlineNotice
          tone={recipientCount > 0 ? 'info' : 'warning'}
          message={t('subscriptions.issues.recipientCount', { count: recipientCount })}
        />
      )}
      {children}
    </FormSheet>
  );
}

function StoredIssueNotice({
  deliveryDate,
  ...listProps
}: IssueListProps & { deliveryDate: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useToday();
  const saveIssue = useService(saveProductIssue);
  const [isMoving, setIsMoving] = useState(false);
  return (
    <>
      <PlannedChangeNotice
        icon="newspaper-outline"
        message={formatDay(deliveryDate)}
        removalTitle={t('subscriptions.issues.removeTitle')}
        removalWarning={deliveryDate <= today && t('subscriptions.marksStay')}
        onEdit={() => setIsMoving(true)}
        onRemove={() =>
          saveIssue({ productId: listProps.product.id, deliveryDate, isDeleted: true })
        }
      />
      {isMoving && (
        <IssueDateSheet
          {...listProps}
          previousDeliveryDate={deliveryDate}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}

export function NewIssueSheet({ onClose, ...listProps }: IssueSheetProps): ReactElement {
  const { t } = useTranslation();
  const earliestDate = getEarliestChangeDate(useToday());
  const editableDates = listProps.issueDates.filter((date) => date >= earliestDate);
  return (
    <IssueDateSheet {...listProps} onClose={onClose}>
      {editableDates.length > 0 && (
        <FieldFrame label={t('subscriptions.issues.stored')}>
          <Column gap="sm">
            {editableDates.map((date) => (
              <StoredIssueNotice key={date} {...listProps} deliveryDate={date} />
            ))}
          </Column>
        </FieldFrame>
      )}
    </IssueDateSheet>
  );
}
