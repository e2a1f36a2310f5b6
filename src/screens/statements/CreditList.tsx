import { groupBy, indexById } from '@domain/collections';
import type { Customer } from '@domain/customer';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyListMessage,
  SectionTitle,
  SegmentedControl,
  Typography,
  VirtualList,
} from '../../components';
import type { StatementCredit, StatementPreview } from '../../hooks/queries/statements';
import {
  CREDIT_GROUPS,
  GROUP_BY_STATUS,
  listLikelyChoices,
  type Choice,
  type Choices,
  type CreditGroup,
} from './choices';
import { CreditCard } from './CreditCard';
import { CreditSheet, type CreditSheetKind } from './CreditSheet';
import { StatementSummary } from './StatementSummary';

interface CreditListProps {
  preview: StatementPreview;
  customers: readonly Customer[];
  choices: Choices;
  onChoose: (entries: [number, Choice][]) => void;
  onRefetch: () => Promise<unknown>;
}

type ListItem = StatementCredit | 'likely' | 'uncertain';

/** The likely credits come first, under the button that accepts them. */
function addSectionTitles(credits: readonly StatementCredit[]): ListItem[] {
  const sections = groupBy(credits, (credit) => (credit.isLikely ? 'likely' : 'uncertain'));
  return (['likely', 'uncertain'] as const).flatMap((title) => {
    const section = sections.get(title);
    return section ? [title, ...section] : [];
  });
}

export function CreditList({
  preview,
  customers,
  choices,
  onChoose,
  onRefetch,
}: CreditListProps): ReactElement {
  const { t } = useTranslation();
  const { credits, excludedCount } = preview;
  const customersById = useMemo(() => indexById(customers), [customers]);
  const creditsByGroup = groupBy(credits, (credit) => GROUP_BY_STATUS[credit.status]);
  const groups = CREDIT_GROUPS.filter((value) => creditsByGroup.has(value));
  const [selectedGroup, setSelectedGroup] = useState<CreditGroup>();
  const [sheet, setSheet] = useState<{ kind: CreditSheetKind; credit: StatementCredit } | null>(
    null,
  );
  const group = groups.find((value) => value === selectedGroup) ?? groups[0] ?? 'check';
  const groupCredits = creditsByGroup.get(group) ?? [];
  const likelyChoices = listLikelyChoices(credits, choices);

  function renderItem(item: ListItem): ReactElement {
    if (typeof item !== 'string') {
      return (
        <CreditCard
          credit={item}
          choice={choices.get(item.index)}
          customersById={customersById}
          onChoose={(choice) => onChoose([[item.index, choice]])}
          onOpenSheet={(kind) => setSheet({ kind, credit: item })}
        />
      );
    }
    const acceptButton = item === 'likely' && likelyChoices.length > 0 && (
      <Button
        size="compact"
        variant="secondary"
        icon="checkmark-done"
        label={t('statements.acceptAll', { count: likelyChoices.length })}
        onPress={() => onChoose(likelyChoices)}
      />
    );
    return <SectionTitle title={t(`statements.sections.${item}`)} action={acceptButton} />;
  }

  return (
    <>
      <VirtualList<ListItem>
        data={group === 'check' ? addSectionTitles(groupCredits) : groupCredits}
        extraData={choices}
        keyExtractor={(item) => (typeof item === 'string' ? item : String(item.index))}
        getItemType={(item) => typeof item}
        renderItem={({ item }) => renderItem(item)}
        header={
          <>
            <StatementSummary preview={preview} customersById={customersById} />
            {groups.length > 1 && (
              <SegmentedControl
                label={t('statements.title')}
                options={groups.map((value) => ({
                  value,
                  label: t(`statements.groups.${value}`, {
                    total: creditsByGroup.get(value)?.length ?? 0,
                  }),
                }))}
                value={group}
                onChange={setSelectedGroup}
              />
            )}
          </>
        }
        empty={
          <EmptyListMessage
            icon="search-outline"
            title={t('statements.noCreditsTitle')}
            message={t('statements.noCreditsMessage')}
          />
        }
        footer={
          excludedCount > 0 && (
            <Typography variant="caption" color="textSecondary" align="center">
              {t('statements.excluded', { rows: excludedCount })}
            </Typography>
          )
        }
      />
      {sheet && (
        <CreditSheet
          {...sheet}
          customers={customers}
          onChoose={(choice) => onChoose([[sheet.credit.index, choice]])}
          onForgotten={onRefetch}
          onChangeKind={(kind) => setSheet(kind && { ...sheet, kind })}
        />
      )}
    </>
  );
}
