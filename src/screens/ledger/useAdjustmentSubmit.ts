import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createAdjustment, type AdjustmentInput } from '../../api/adjustments';
import { useServerMutation } from '../../hooks/useServerMutation';
import { useToast } from '../../hooks/useToast';
import { useDevice } from '../../lib/DeviceContext';

export function useAdjustmentSubmit(): (input: Omit<AdjustmentInput, 'id'>) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const showToast = useToast();
  const submitAdjustment = useServerMutation(createAdjustment);
  // One id per form, so that saving again after a lost response posts nothing twice.
  const [id] = useState(() => device.createUuid());

  return async (input) => {
    await submitAdjustment({ ...input, id });
    showToast(t('ledger.adjustment.saved'));
    navigation.goBack();
  };
}
