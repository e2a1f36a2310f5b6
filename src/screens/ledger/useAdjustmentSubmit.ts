import { useTranslation } from 'react-i18next';

import { useFormExit } from '../../components';
import { getErrorCode } from '../../hooks';
import { useCreateAdjustment, type AdjustmentInput } from '../../hooks/queries/ledger';

export function useAdjustmentSubmit(): (input: AdjustmentInput) => Promise<void> {
  const { t } = useTranslation();
  const exitForm = useFormExit();
  const submitAdjustment = useCreateAdjustment();

  return async (input) => {
    try {
      await submitAdjustment(input);
      exitForm(t('ledger.adjustment.saved'));
    } catch (error) {
      // The form was edited after a lost response, and the server holds the first version.
      if (getErrorCode(error) !== 'ID_CONFLICT') throw error;
      exitForm(t('ledger.adjustment.alreadySaved'));
    }
  };
}
