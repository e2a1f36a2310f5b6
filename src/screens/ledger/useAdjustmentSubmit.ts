import { useTranslation } from 'react-i18next';

import { useFormExit } from '../../components';
import { useCreateAdjustment, type AdjustmentInput } from '../../hooks/queries/ledger';

export function useAdjustmentSubmit(): (input: AdjustmentInput) => Promise<void> {
  const { t } = useTranslation();
  const exitForm = useFormExit();
  const submitAdjustment = useCreateAdjustment();

  return async (input) => {
    await submitAdjustment(input);
    exitForm(t('ledger.adjustment.saved'));
  };
}
