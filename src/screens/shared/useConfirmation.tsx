import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '../../components';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
}

interface Confirmation {
  /** Resolves with false if the sheet is dismissed. */
  requestConfirmation: (question: Question) => Promise<boolean>;
  confirmationSheet: ReactElement | null;
}

/** Lets a form ask a question in the middle of its submit. */
export function useConfirmation(): Confirmation {
  const [request, setRequest] = useState<{
    question: Question;
    resolve: (isConfirmed: boolean) => void;
  } | null>(null);

  function closeSheet(): void {
    request?.resolve(false);
    setRequest(null);
  }

  return {
    requestConfirmation: (question) => new Promise((resolve) => setRequest({ question, resolve })),
    confirmationSheet: request && (
      <ConfirmationSheet
        {...request.question}
        onConfirm={() => request.resolve(true)}
        onClose={closeSheet}
      />
    ),
  };
}
