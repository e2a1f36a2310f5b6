import type { RequestDecision } from '@domain/customerRequest';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AsyncButton,
  Button,
  CardContainer,
  Column,
  DoubleTapGuard,
  ErrorNotice,
  Row,
  Typography,
  useToast,
  type DoubleTapGuardHandle,
} from '../../components';
import { theme } from '../../constants/theme';
import { useAsyncAction, useColors, useFormatters, useService, useToday } from '../../hooks';
import type { PendingRequest } from '../../hooks/queries/customerPage';
import { decideRequests } from '../../services/customerRequests';
import { formatAddress } from '../shared/displayText';
import { useRequestText } from './useRequestText';

type Decision = RequestDecision['status'];

interface RequestListProps {
  requests: readonly PendingRequest[];
}

function useDecision(): (requests: readonly PendingRequest[], status: Decision) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  const saveDecisions = useService(decideRequests);
  return async (requests, status) => {
    const count = await saveDecisions({ requests, status });
    if (count > 0) showToast(t('customerPage.requests.expired', { count }), 'warning');
    else showToast(t(`customerPage.requests.${status}`));
  };
}

interface RequestCardProps {
  request: PendingRequest;
  onDecide: (status: Decision) => void;
}

function RequestCard({ request, onDecide }: RequestCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const formatRequest = useRequestText();
  const borderColor = useColors().border;
  const { customer, fromDate, date, shift } = request;
  const dates = [...new Set([fromDate, date])].map(formatRelativeDate).join(' – ');
  return (
    <CardContainer role="group" aria-label={customer.name} style={[styles.card, { borderColor }]}>
      <View>
        <Typography color="textSecondary" numberOfLines={2}>
          {[customer.name, formatAddress(customer)].filter(Boolean).join(' · ')}
        </Typography>
        <Typography variant="subheading">{formatRequest(request)}</Typography>
        <Typography>
          {shift === 'evening' ? `${dates} · ${t('common.shifts.evening')}` : dates}
        </Typography>
      </View>
      <Row>
        <Button
          size="compact"
          variant="outline"
          label={t('customerPage.requests.decline')}
          onPress={() => onDecide('declined')}
          style={styles.button}
        />
        <Button
          size="compact"
          variant="secondary"
          icon="checkmark"
          label={t('customerPage.requests.accept')}
          onPress={() => onDecide('accepted')}
          style={styles.button}
        />
      </Row>
    </CardContainer>
  );
}

export function RequestList({ requests }: RequestListProps): ReactElement | null {
  const saveDecision = useDecision();
  const { run, error } = useAsyncAction();
  // The next request moves under the thumb, where the second half of a double tap would answer it.
  const guardRef = useRef<DoubleTapGuardHandle>(null);
  if (requests.length === 0) return null;
  return (
    <Column gap="sm">
      <ErrorNotice error={error} />
      {requests.map((request) => (
        <RequestCard
          key={request.id}
          request={request}
          onDecide={(status) => {
            guardRef.current?.blockSecondTap();
            void run(() => saveDecision([request], status));
          }}
        />
      ))}
      <DoubleTapGuard ref={guardRef} />
    </Column>
  );
}

/** Leaves out requests for past dates: accepting one can change a bill, so each needs its own tap. */
export function AcceptAllButton({ requests }: RequestListProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const saveDecision = useDecision();
  const openRequests = requests.filter(({ date }) => date >= today);
  if (openRequests.length < 2) return null;
  return (
    <AsyncButton
      icon="checkmark-done"
      label={t('customerPage.requests.acceptAll')}
      onPress={() => saveDecision(openRequests, 'accepted')}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: theme.spacing.sm, padding: theme.spacing.md, borderWidth: 1 },
  button: { flex: 1 },
});
