import { canImportStatement } from '@domain/statements';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyListMessage, ScreenLayout } from '../../components';
import { useAsyncAction, useMember } from '../../hooks';
import type { Device, IncomingShare } from '../../lib/device';
import { useDevice } from '../../lib/DeviceContext';
import { loadImportFile, pickImportFile, type ImportFile } from '../imports/importFile';
import type { StackScreenProps } from '../shared/params';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';

/** Text becomes a file without a name. */
async function loadSource(device: Device, source: IncomingShare): Promise<ImportFile> {
  if ('uri' in source) return loadImportFile(device, await device.openDocument(source));
  return { id: device.createUuid(), fileName: '', bytes: new TextEncoder().encode(source.text) };
}

export function StatementScreen({ route }: StackScreenProps<'Statement'>): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const isAllowed = canImportStatement(useMember());
  const [file, setFile] = useState<ImportFile | null>(null);
  const [text, setText] = useState('');
  const { run, error } = useAsyncAction();
  const share = route.params?.share;

  useEffect(() => {
    if (share) void run(async () => setFile(await loadSource(device, share)));
  }, [share, device, run]);

  if (!isAllowed) {
    return (
      <ScreenLayout title={t('statements.title')}>
        <EmptyListMessage icon="lock-closed-outline" title={t('statements.notAllowed')} />
      </ScreenLayout>
    );
  }
  return file ? (
    <PreviewStep key={file.id} file={file} onRestart={() => setFile(null)} />
  ) : (
    <SourceStep
      text={text}
      error={error}
      onChangeText={setText}
      onSubmitText={() => void run(async () => setFile(await loadSource(device, { text })))}
      onPickFile={() => void run(async () => setFile(await pickImportFile(device)))}
    />
  );
}
