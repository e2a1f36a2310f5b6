import type { Shift } from '@domain/enums';
import type { Member } from '@domain/member';
import type { Settlement } from '@domain/settlement';
import { createRowLookup } from '@domain/writes';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChoiceChip,
  ConfirmationSheet,
  FieldFrame,
  FormScreen,
  MoreOptions,
  QueryScreen,
  Row,
  useFormExit,
} from '../../components';
import { useFormatters, useService } from '../../hooks';
import { useSettlementDay } from '../../hooks/queries/settlements';
import { buildMemberRound, type SettlementDay } from '../../services/settlements/memberRounds';
import { closeRound, reverseSettlement } from '../../services/settlements/writes';
import { ExpenseSheet } from '../expenses/ExpenseSheet';
import { getMemberName } from '../shared/displayText';
import type { StackScreenProps } from '../shared/params';
import {
  CashCountCard,
  countFormSchema,
  getCountValues,
  GoodsCountCard,
  type CountValues,
} from './countCards';
import { RoundNotices } from './roundResults';

type RouteIds = Settlement['routeIds'];

interface RouteChoicesProps {
  day: SettlementDay;
  routeIds: RouteIds;
  onChange: (routeIds: RouteIds) => void;
}

function RouteChoices({ day, routeIds, onChange }: RouteChoicesProps): ReactElement {
  const { t } = useTranslation();
  const offeredIds = new Set([...routeIds, ...day.lines.map((line) => line.routeId)]);
  const routes = [...day.routes, { id: null, name: t('common.noRoute') }].filter(({ id }) =>
    offeredIds.has(id),
  );

  function toggleRoute(id: string | null): void {
    onChange(
      routeIds.includes(id) ? routeIds.filter((routeId) => routeId !== id) : [...routeIds, id],
    );
  }

  return (
    <FieldFrame label={t('settlements.routes')}>
      <Row wrap>
        {routes.map(({ id, name }) => (
          <ChoiceChip
            key={String(id)}
            role="checkbox"
            label={name}
            isSelected={routeIds.includes(id)}
            onPress={() => toggleRoute(id)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

interface SettlementFormProps {
  day: SettlementDay;
  member: Member;
  shift: Shift;
}

function SettlementForm({ day, member, shift }: SettlementFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const exitForm = useFormExit();
  const saveRound = useService(closeRound);
  const saveReversal = useService(reverseSettlement);
  const [chosenRouteIds, setChosenRouteIds] = useState<RouteIds>();
  const [openSheet, setOpenSheet] = useState<'expense' | 'reversal' | null>(null);
  const round = useMemo(
    () => buildMemberRound(day, member, shift, chosenRouteIds),
    [day, member, shift, chosenRouteIds],
  );
  // A field follows new marks, payments and expenses until the user edits it.
  const form = useForm<CountValues>({
    resolver: zodResolver(countFormSchema),
    values: getCountValues(round),
    resetOptions: { keepDirtyValues: true },
  });

  async function submitCounts({ counts, handedOverPaise }: CountValues): Promise<void> {
    const goods = round.goods.map((item) => ({ ...item, ...counts[item.product.id] }));
    await saveRound({ ...round, goods, handedOverPaise });
    exitForm();
  }

  return (
    <FormScreen
      title={getMemberName(member)}
      subtitle={`${formatDay(day.date)} · ${t(`common.shifts.${shift}`)}`}
      form={form}
      submitLabel={t(round.settlement ? 'common.save' : 'settlements.close')}
      onSubmit={submitCounts}
    >
      <RoundNotices round={round} />
      {round.goods.map((goods) => (
        <GoodsCountCard key={goods.product.id} control={form.control} goods={goods} />
      ))}
      <CashCountCard
        control={form.control}
        cash={round.cash}
        onAddExpense={() => setOpenSheet('expense')}
      />
      <MoreOptions isInitiallyOpen={round.goods.length === 0}>
        <RouteChoices day={day} routeIds={round.routeIds} onChange={setChosenRouteIds} />
      </MoreOptions>
      {round.settlement && (
        <Button
          variant="dangerGhost"
          label={t('settlements.reverse')}
          onPress={() => setOpenSheet('reversal')}
        />
      )}
      {openSheet === 'expense' && <ExpenseSheet round={round} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'reversal' && (
        <ConfirmationSheet
          isDestructive
          title={t('settlements.reverseTitle')}
          message={t('settlements.reverseMessage')}
          confirmLabel={t('settlements.reverse')}
          cancelLabel={t('common.back')}
          onConfirm={() => saveReversal(round)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </FormScreen>
  );
}

export function SettlementScreen({
  route: { params },
}: StackScreenProps<'Settlement'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('settlements.title')} query={useSettlementDay(params.date)}>
      {(day) => {
        const getMember = createRowLookup('members', day.members);
        return (
          <SettlementForm day={day} member={getMember(params.memberId)} shift={params.shift} />
        );
      }}
    </QueryScreen>
  );
}
