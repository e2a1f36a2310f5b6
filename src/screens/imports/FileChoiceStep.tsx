import type { ImportKind } from '@domain/importFields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardContainer,
  Fill,
  Icon,
  InlineNotice,
  Row,
  ScreenLayout,
  SegmentedControl,
  Typography,
} from '../../components';
import { useDownloadImportTemplate } from '../../hooks/queries/spreadsheets';
import { WorkbookRow } from '../exports/WorkbookRow';
import { describeFileError, LIMIT_VALUES } from './importFile';
import { LatestImportCard } from './LatestImportCard';

interface FileChoiceStepProps {
  kinds: readonly ImportKind[];
  kind: ImportKind;
  onChangeKind: (kind: ImportKind) => void;
  onPickFile: () => void;
  pickError: unknown;
}

export function FileChoiceStep({
  kinds,
  kind,
  onChangeKind,
  onPickFile,
  pickError,
}: FileChoiceStepProps): ReactElement {
  const { t } = useTranslation();
  const downloadTemplate = useDownloadImportTemplate(kind);

  return (
    <ScreenLayout
      title={t('dataImport.title')}
      subtitle={t('dataImport.limits', LIMIT_VALUES)}
      footer={
        <>
          {pickError ? (
            <InlineNotice tone="danger" message={describeFileError(t, pickError)} />
          ) : null}
          <Button
            icon="folder-open-outline"
            label={t('dataImport.chooseFile')}
            onPress={onPickFile}
          />
        </>
      }
    >
      {kinds.length > 1 && (
        <SegmentedControl
          label={t('dataImport.kind')}
          options={kinds.map((value) => ({ value, label: t(`dataImport.kinds.${value}`) }))}
          value={kind}
          onChange={onChangeKind}
        />
      )}
      <LatestImportCard kind={kind} />
      <CardContainer>
        <WorkbookRow
          icon="grid-outline"
          title={t('dataImport.template')}
          subtitle={t('dataImport.templateHint')}
          fileName={t(`dataImport.templateNames.${kind}`)}
          downloadWorkbook={downloadTemplate}
        />
      </CardContainer>
      <CardContainer title={t('dataImport.tipsTitle')}>
        {t(`dataImport.tips.${kind}`, { returnObjects: true }).map((tip) => (
          <Row key={tip} align="flex-start">
            <Icon name="checkmark" color="primary" />
            <Fill>
              <Typography>{tip}</Typography>
            </Fill>
          </Row>
        ))}
      </CardContainer>
    </ScreenLayout>
  );
}
