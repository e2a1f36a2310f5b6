import { formatRupees } from '@domain/money';
import { formatNumber } from '@domain/quantities';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AsyncButton,
  Button,
  CardContainer,
  Column,
  InitialsAvatar,
  LabelValueRow,
  ListRow,
  Row,
  StatusTag,
  Typography,
} from '../../components';
import { useService } from '../../hooks';
import type { MemberRound, RoundGoods } from '../../services/settlements/memberRounds';
import { closeRound } from '../../services/settlements/writes';
import { getMemberName } from '../shared/displayText';
import { CarriedCashRow, RoundNotices, ShortQuantityTag } from './roundResults';

const QUANTITY_KEYS = ['loadedQty', 'deliveredQty', 'returnedQty', 'damagedQty'] as const;

function GoodsSummary({ goods, isClosed }: { goods: RoundGoods; isClosed: boolean }): ReactElement {
  const { t } = useTranslation();
  const counts = QUANTITY_KEYS.filter((key) => goods[key] > 0).map(
    (key) => `${t(`settlements.${key}`)} ${formatNumber(goods[key])}`,
  );
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Typography variant="bodyStrong">{goods.product.name}</Typography>
        {isClosed && <ShortQuantityTag goods={goods} />}
      </Row>
      <Typography color="textSecondary">{counts.join(' · ')}</Typography>
    </Column>
  );
}

export function MemberRoundCard({
  round,
  subtitle,
}: {
  round: MemberRound;
  subtitle: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveRound = useService(closeRound);
  const { memberId, date, shift, carriedPaise } = round;
  const name = getMemberName(round.member);
  const isClosed = round.settlement !== null;

  return (
    <CardContainer role="group" aria-label={name}>
      <ListRow
        leading={<InitialsAvatar name={name} />}
        title={name}
        subtitle={subtitle}
        trailing={
          <StatusTag
            tone={isClosed ? 'success' : 'neutral'}
            label={t(isClosed ? 'settlements.closed' : 'settlements.open')}
          />
        }
      />
      <RoundNotices round={round} />
      {round.goods.map((goods) => (
        <GoodsSummary key={goods.product.id} goods={goods} isClosed={isClosed} />
      ))}
      <LabelValueRow
        label={t(isClosed ? 'settlements.handedOver' : 'settlements.toHandOver')}
        value={formatRupees(round.handedOverPaise)}
        isEmphasized={!isClosed}
      />
      {carriedPaise !== 0 && <CarriedCashRow carriedPaise={carriedPaise} />}
      <Button
        size="compact"
        variant="secondary"
        label={t(isClosed ? 'settlements.details' : 'settlements.count')}
        onPress={() => navigation.navigate('Settlement', { memberId, date, shift })}
      />
      {!isClosed && round.unmarkedStopCount === 0 && (
        <AsyncButton
          icon="checkmark"
          label={t('settlements.closeAsShown')}
          onPress={() => saveRound(round)}
        />
      )}
    </CardContainer>
  );
}
