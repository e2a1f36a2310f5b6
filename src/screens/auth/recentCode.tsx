import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ConfirmationSheet } from '../../components';
import { getErrorCode } from '../../hooks';
import { useCodeConfirmation } from '../../hooks/queries/account';
import { CodeForm } from './CodeForm';

interface CodePrompt {
  phone: string;
  resolve: (isConfirmed: boolean) => void;
}

interface RecentCode {
  /** Runs `action`. If the server needs a code, asks for one and runs it again, or rejects on cancel. */
  runWithRecentCode: (action: () => unknown) => Promise<void>;
  /** Render it inside the sheet that is open, if any: iOS cannot present two sibling modals. */
  codeSheet: ReactElement | null;
}

export function useRecentCode(): RecentCode {
  const { t } = useTranslation();
  const { sendCode, confirmCode } = useCodeConfirmation();
  const [prompt, setPrompt] = useState<CodePrompt | null>(null);

  async function runWithRecentCode(action: () => unknown): Promise<void> {
    try {
      await action();
    } catch (error) {
      if (getErrorCode(error) !== 'RECENT_CODE_REQUIRED') throw error;
      const phone = await sendCode();
      const isConfirmed = await new Promise<boolean>((resolve) => setPrompt({ phone, resolve }));
      setPrompt(null);
      if (!isConfirmed) throw error;
      await action();
    }
  }

  const codeSheet = prompt && (
    <BottomSheet
      title={t('auth.confirmTitle')}
      subtitle={t('auth.codeSubtitle', { phone: prompt.phone })}
      onClose={() => prompt.resolve(false)}
    >
      <CodeForm
        phone={prompt.phone}
        submitLabel={t('common.confirm')}
        onSubmit={(code) => confirmCode(code).then(() => prompt.resolve(true))}
      />
    </BottomSheet>
  );
  return { runWithRecentCode, codeSheet };
}

/** A ConfirmationSheet for an action that needs a recent code. */
export function CodeConfirmationSheet({
  onConfirm,
  ...sheetProps
}: Omit<ComponentProps<typeof ConfirmationSheet>, 'children'>): ReactElement {
  const { runWithRecentCode, codeSheet } = useRecentCode();
  return (
    <ConfirmationSheet {...sheetProps} onConfirm={() => runWithRecentCode(onConfirm)}>
      {codeSheet}
    </ConfirmationSheet>
  );
}
