import { sumBy } from '@domain/collections';
import { formatRupees } from '@domain/money';
import type { ReactElement, ReactNode } from 'react';

import { CardContainer, Column, LabelValueRow, ProgressBar } from '../../components';
import type { Tone } from '../../constants/theme';

interface BreakdownCardProps {
  title: string;
  parts: readonly { label: string; amountPaise: number; tone?: Tone }[];
  children?: ReactNode;
}

/** Shows each part's amount, and its share of the total as a bar. */
export function BreakdownCard({ title, parts, children }: BreakdownCardProps): ReactElement {
  const totalPaise = sumBy(parts, (part) => part.amountPaise);
  return (
    <CardContainer title={title}>
      {parts.map(({ label, amountPaise, tone }, index) => (
        <Column key={index} gap="xs">
          <LabelValueRow label={label} value={formatRupees(amountPaise)} />
          <ProgressBar label={label} value={amountPaise / totalPaise} tone={tone} />
        </Column>
      ))}
      {children}
    </CardContainer>
  );
}
