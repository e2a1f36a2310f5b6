import { groupBy } from '@domain/collections';
import { getBusinessDate, getBusinessTime } from '@domain/dates';
import type { MarkSource } from '@domain/enums';
import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, LabelValueRow, Typography } from '../../components';
import { useFormatters } from '../../hooks';
import { useStoredMembers } from '../../hooks/queries/members';
import type { StopLine } from '../../services/stops';
import { useQuantityChangeText } from '../ledger/useQuantityChangeText';
import { getMemberName } from '../shared/displayText';
import { useLineTitle } from './lineDisplay';

/** Who marked the lines of one stop, when and how, and each correction with its amount. */
export function LineHistory({ lines }: { lines: readonly StopLine[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { data: members } = useStoredMembers();
  const getLineTitle = useLineTitle(lines);
  const describeChange = useQuantityChangeText();

  function getAuthorName(memberId: string | null): string {
    const member = members?.find(({ id }) => id === memberId);
    if (!member) return t('payments.cash.teammate');
    return member.role === 'owner' && !member.name
      ? t('common.roles.owner')
      : getMemberName(member);
  }

  function describeEvent(
    kind: MarkSource | 'corrected',
    memberId: string | null,
    timestamp: string,
  ): string {
    return t(`ledger.marks.${kind}`, {
      name: getAuthorName(memberId),
      time: `${formatDay(getBusinessDate(timestamp))}, ${getBusinessTime(timestamp)}`,
    });
  }

  const marks = lines.flatMap((line) => {
    const { status, markSource, markedBy, markedAt } = line;
    if (status === 'pending' || !markSource || !markedAt) return [];
    return { title: getLineTitle(line), text: describeEvent(markSource, markedBy, markedAt) };
  });
  const corrections = lines.flatMap(({ productId, corrections: lineCorrections }) =>
    (lineCorrections ?? []).map((correction) => ({ ...correction, productId })),
  );
  if (!members || marks.length + corrections.length === 0) return null;

  return (
    <Column gap="sm">
      {[...groupBy(marks, (mark) => mark.text)].map(([text, group]) => (
        <Typography key={text} variant="caption" color="textSecondary">
          {group.length === lines.length
            ? text
            : `${group.map((mark) => mark.title).join(', ')}: ${text}`}
        </Typography>
      ))}
      {corrections.map((correction, index) => (
        <View key={index}>
          <LabelValueRow
            label={describeChange(correction)}
            value={correction.amountPaise === null ? '' : formatRupees(correction.amountPaise)}
          />
          <Typography variant="caption" color="textSecondary">
            {describeEvent('corrected', correction.createdBy, correction.createdAt)}
          </Typography>
        </View>
      ))}
    </Column>
  );
}
