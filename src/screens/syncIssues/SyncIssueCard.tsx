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
import type { SyncIssue } from '../../hooks/queries/syncIssues';
import { discardRejectedItems, retryRejectedItem } from '../../services/sync/rejectedItems';
import { useItemDetails } from './useItemDetails';

interface SyncIssueCardProps {
  issue: SyncIssue;
  products: readonly Product[];
  onDiscard(): void;
}

export function SyncIssueCard({
  issue: { item, subjectName },
  products,
  onDiscard,
}: SyncIssueCardProps): ReactElement {
  const { clientId, entity, lastError } = item;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const details = useItemDetails(item, products);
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
      {lastError?.details?.isSentForReview ? (
        <>
          <InlineNotice
            tone="info"
            icon="paper-plane-outline"
            title={getErrorMessage(lastError)}
            message={getErrorMessage({ code: lastError.code })}
          />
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
