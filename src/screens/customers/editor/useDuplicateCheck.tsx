import { describeContact, type Contact } from '@domain/search/customerIdentity';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components';
import { useFindSimilarCustomer } from '../../../hooks/queries/customerEditor';

interface DuplicateCheck {
  /** Resolves with false if a similar customer exists and the user declines to add another. */
  confirmNewCustomer: (contact: Contact) => Promise<boolean>;
  duplicateSheet: ReactElement | null;
}

interface OpenQuestion {
  similar: Contact;
  resolve: (isConfirmed: boolean) => void;
}

export function useDuplicateCheck(): DuplicateCheck {
  const { t } = useTranslation();
  const findSimilarCustomer = useFindSimilarCustomer();
  const [question, setQuestion] = useState<OpenQuestion | null>(null);

  async function confirmNewCustomer(contact: Contact): Promise<boolean> {
    const similar = await findSimilarCustomer(contact);
    if (!similar) return true;
    const isConfirmed = await new Promise<boolean>((resolve) => setQuestion({ similar, resolve }));
    setQuestion(null);
    return isConfirmed;
  }

  const duplicateSheet = question && (
    <ConfirmationSheet
      title={t('customerEditor.duplicateTitle')}
      message={t('customerEditor.duplicateMessage', {
        customer: describeContact(question.similar),
      })}
      confirmLabel={t('customerEditor.addDuplicate')}
      onConfirm={() => question.resolve(true)}
      onClose={() => question.resolve(false)}
    />
  );
  return { confirmNewCustomer, duplicateSheet };
}
