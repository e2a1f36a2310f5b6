import type { ReviewStatus } from '@domain/enums';
import type { Product } from '@domain/product';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  CardContainer,
  ErrorNotice,
  Fill,
  InlineNotice,
  Row,
  Typography,
} from '../../components';
import { useAsyncAction, useErrorMessage, useService } from '../../hooks';
import { isSentForReview, type SyncIssue } from '../../hooks/queries/syncIssues';
import { discardRejectedItems, retryRejectedItem } from '../../services/sync/rejectedItems';
import { useItemDetails } from './useItemDetails';

/** `settled`: a later change, such as an Undo, left the owner nothing to decide. */
type ReviewOutcome = ReviewStatus | 'settled';

const OUTCOME_STYLES = {
  pending: { tone: 'info', icon: 'paper-plane-outline' },
  accepted: { tone: 'success' },
  dismissed: { tone: 'warning' },
  settled: { tone: 'neutral' },
} as const;

interface SyncIssueCardProps {
  issue: SyncIssue;
  products: readonly Product[];
  /** Unknown while offline. */
  reviewOutcome?: ReviewOutcome;
  onDiscard(): void;
}

export function SyncIssueCard({
  issue: { item, subjectName, reversedPayment },
  products,
  reviewOutcome = 'pending',
  onDiscard,
}: SyncIssueCardProps): ReactElement {
  const { clientId, entity, lastError } = item;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const details = useItemDetails(item, products, reversedPayment);
  const retryItem = useService(retryRejectedItem);
  const discardItems = useService(discardRejectedItems);
  const { run, error } = useAsyncAction();

  return (
    <CardContainer>
      <View>
        <Typography variant="label" color="textSecondary">
          {t(`sync.entities.${entity}`)}
        </Typography>
        {subjectName !== null && <Typography variant="subheading">{subjectName}</Typography>}
        <Typography>{details}</Typography>
      </View>
      {isSentForReview(item) ? (
        <>
          {reviewOutcome === 'pending' ? (
            <InlineNotice
              {...OUTCOME_STYLES.pending}
              title={getErrorMessage(lastError)}
              message={
                entity === 'paymentReversal'
                  ? t('sync.reversalWaits')
                  : getErrorMessage({ code: lastError?.code })
              }
            />
          ) : (
            <InlineNotice
              {...OUTCOME_STYLES[reviewOutcome]}
              message={t(`sync.reviewOutcomes.${reviewOutcome}`)}
            />
          )}
          <Button
            label={t('sync.dismiss')}
            variant="outline"
            size="compact"
            onPress={() => void run(() => discardItems([clientId]))}
          />
        </>
      ) : (
        <>
          <ErrorNotice error={lastError} />
          <Row align="stretch">
            <Fill>
              <Button
                label={t('sync.discard')}
                variant="outline"
                size="compact"
                onPress={onDiscard}
              />
            </Fill>
            <Fill>
              <Button
                label={t('sync.retry')}
                variant="secondary"
                size="compact"
                onPress={() => void run(() => retryItem(clientId))}
              />
            </Fill>
          </Row>
        </>
      )}
      <ErrorNotice error={error} />
    </CardContainer>
  );
}
