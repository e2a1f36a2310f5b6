import { XLSX_CONTENT_TYPE } from '@domain/importFields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon, InlineNotice, ListRow, type IconName } from '../../components';
import { getErrorCode, useAsyncAction, useColors, useErrorMessage } from '../../hooks';
import { useDevice } from '../../lib/DeviceContext';

interface WorkbookRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  /** Without the extension. */
  fileName: string;
  downloadWorkbook: () => Promise<Uint8Array>;
}

/** Downloads an XLSX workbook when pressed, and opens it in the share sheet. */
export function WorkbookRow({
  fileName,
  downloadWorkbook,
  ...rowProps
}: WorkbookRowProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const colors = useColors();
  const getErrorMessage = useErrorMessage();
  const { run, isRunning, error } = useAsyncAction();

  async function shareWorkbook(): Promise<void> {
    const bytes = await downloadWorkbook();
    await device.shareFile({ fileName: `${fileName}.xlsx`, mimeType: XLSX_CONTENT_TYPE, bytes });
  }

  function describeError(): string {
    const code = getErrorCode(error);
    if (code === 'TOO_MANY_ROWS') return t('dataExport.tooManyRows');
    // Every download error has a code, so an error without one came from the share sheet.
    return code === 'UNEXPECTED' ? t('dataExport.shareFailed') : getErrorMessage(error);
  }

  return (
    <>
      <ListRow
        {...rowProps}
        aria-busy={isRunning}
        trailing={
          isRunning ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          ) : (
            <Icon name="share-social-outline" color="primary" />
          )
        }
        onPress={() => void run(shareWorkbook)}
      />
      {error ? <InlineNotice tone="danger" message={describeError()} /> : null}
    </>
  );
}
