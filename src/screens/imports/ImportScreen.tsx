import { listImportKinds } from '@domain/dataAccess';
import { useState, type ReactElement } from 'react';

import { useAsyncAction, useMember } from '../../hooks';
import { useDevice } from '../../lib/DeviceContext';
import type { StackScreenProps } from '../shared/params';
import { FileChoiceStep } from './FileChoiceStep';
import { pickImportFile, type ImportFile } from './importFile';
import { PreviewStep } from './PreviewStep';

export function ImportScreen({ route }: StackScreenProps<'Import'>): ReactElement {
  const device = useDevice();
  const kinds = listImportKinds(useMember());
  const [kind, setKind] = useState(route.params?.kind ?? kinds[0] ?? 'customers');
  const [file, setFile] = useState<ImportFile | null>(null);
  const { run, error } = useAsyncAction();

  function pickFile(): void {
    setFile(null);
    void run(async () => setFile(await pickImportFile(device)));
  }

  return file ? (
    <PreviewStep kind={kind} file={file} onPickFile={pickFile} />
  ) : (
    <FileChoiceStep
      kinds={kinds}
      kind={kind}
      onChangeKind={setKind}
      onPickFile={pickFile}
      pickError={error}
    />
  );
}
