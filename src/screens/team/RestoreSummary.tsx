import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  CardContainer,
  Column,
  ConfirmationSheet,
  InlineNotice,
  Typography,
} from '../../components';
import { useProducts } from '../../hooks/queries/catalogue';
import { useConfirmTeam, type HeldItem, type RestoreReport } from '../../hooks/queries/team';
import { useItemDetails } from '../syncIssues/useItemDetails';
import { useFormatPastTime } from '../syncIssues/useSyncTimes';

const HELD_ITEMS_PAGE_SIZE = 10;

function HeldItemRow({
  heldItem: { item, memberName, subjectName },
}: {
  heldItem: HeldItem;
}): ReactElement {
  const { t } = useTranslation();
  const details = useItemDetails(item, useProducts().data ?? []);
  return (
    <View>
      <Typography variant="label" color="textSecondary">
        {[t(`sync.entities.${item.entity}`), memberName].join(' · ')}
      </Typography>
      <Typography>{[subjectName, details].filter(Boolean).join(' · ')}</Typography>
    </View>
  );
}

function HeldItemsCard({ heldItems }: Pick<RestoreReport, 'heldItems'>): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(HELD_ITEMS_PAGE_SIZE);
  return (
    <CardContainer>
      <InlineNotice
        tone="warning"
        title={t('team.restore.heldTitle', { count: heldItems.length })}
        message={t('team.restore.heldMessage')}
      />
      {heldItems.slice(0, visibleCount).map((heldItem) => (
        <HeldItemRow key={heldItem.item.clientId} heldItem={heldItem} />
      ))}
      {heldItems.length > visibleCount && (
        <Button
          label={t('team.restore.showMore')}
          variant="outline"
          size="compact"
          onPress={() => setVisibleCount(visibleCount + HELD_ITEMS_PAGE_SIZE)}
        />
      )}
    </CardContainer>
  );
}

function ConfirmTeamButton(): ReactElement {
  const { t } = useTranslation();
  const confirmTeam = useConfirmTeam();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button label={t('team.restore.confirm')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmationSheet
          title={t('team.restore.confirmTitle')}
          message={t('team.restore.confirmMessage')}
          confirmLabel={t('team.restore.confirmLabel')}
          onConfirm={() => confirmTeam()}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

export function RestoreSummary({ report }: { report: RestoreReport }): ReactElement {
  const { backupSyncedAt, heldItems, isTeamConfirmed } = report;
  const { t } = useTranslation();
  const formatPastTime = useFormatPastTime();
  return (
    <Column>
      <CardContainer>
        <View>
          <Typography variant="subheading">{t('team.restore.title')}</Typography>
          <Typography>
            {t('team.restore.summary', { backupTime: formatPastTime(backupSyncedAt) })}
          </Typography>
        </View>
        <View>
          <Typography variant="bodyStrong">{t('team.restore.lostTitle')}</Typography>
          <Typography color="textSecondary">{t('team.restore.lost')}</Typography>
        </View>
      </CardContainer>
      {heldItems.length > 0 && <HeldItemsCard heldItems={heldItems} />}
      {!isTeamConfirmed && <InlineNotice tone="info" message={t('team.restore.instructions')} />}
      {!isTeamConfirmed && <ConfirmTeamButton />}
    </Column>
  );
}
