import { getBusinessDate } from '@domain/dates';
import type { ImportKind } from '@domain/importFields';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardContainer, ConfirmationSheet, ListRow, useToast } from '../../components';
import { useFormatters } from '../../hooks';
import { useLatestImport, useUndoImport } from '../../hooks/queries/spreadsheets';

/** Shown only while the latest import of `kind` can be undone. */
export function LatestImportCard({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { formatRelativeDate } = useFormatters();
  const latest = useLatestImport(kind).data?.latest;
  const undoImport = useUndoImport(kind);
  const [confirmingId, setConfirmingId] = useState<string | null>(null);

  async function undoAndConfirm(importId: string): Promise<void> {
    await undoImport(importId);
    showToast(t('dataImport.undone'));
  }

  return (
    <>
      {latest?.canUndo && (
        <CardContainer>
          <ListRow
            icon="time-outline"
            title={t('dataImport.latestImport')}
            subtitle={`${formatRelativeDate(getBusinessDate(latest.createdAt))} · ${t(`dataImport.imported.${kind === 'products' ? kind : 'updates'}`, { count: latest.changeCount })}`}
          />
          <Button
            variant="outline"
            icon="arrow-undo-outline"
            label={t('dataImport.undo')}
            onPress={() => setConfirmingId(latest.id)}
          />
        </CardContainer>
      )}
      {confirmingId !== null && (
        <ConfirmationSheet
          title={t('dataImport.undoTitle')}
          message={t('dataImport.undoMessage')}
          confirmLabel={t('dataImport.undo')}
          isDestructive
          onConfirm={() => undoAndConfirm(confirmingId)}
          onClose={() => setConfirmingId(null)}
        />
      )}
    </>
  );
}
