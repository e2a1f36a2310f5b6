import type { Customer } from '@domain/rows';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  closeCustomerAccount,
  getClosurePreview,
  type ClosureInput,
  type ClosureResult,
} from '../../../api/accountClosure';
import { QueryScreen } from '../../../components';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { useDevice } from '../../../lib/DeviceContext';
import type { StackScreenProps } from '../../../navigation/params';
import { CustomerDetailsLoader } from '../../customers/detail/CustomerDetailsLoader';
import { CloseAccountForm } from './CloseAccountForm';
import { ClosureConfirmation } from './ClosureConfirmation';

export function CloseAccountScreen({ route }: StackScreenProps<'CloseAccount'>): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { customerId } = route.params;
  const closeAccount = useServerMutation(closeCustomerAccount);
  // One id per form, so that submitting again after a lost response returns the first result.
  const [id] = useState(() => device.createUuid());
  const [result, setResult] = useState<ClosureResult | null>(null);
  const previewQuery = useServerQuery(
    ['closurePreview', customerId],
    (api) => getClosurePreview(api, customerId),
    { enabled: result === null },
  );

  async function submitClosure(input: Omit<ClosureInput, 'id'>): Promise<void> {
    setResult(await closeAccount({ ...input, id, customerId }));
  }

  function renderStep(customer: Customer): ReactElement {
    if (result) return <ClosureConfirmation customer={customer} result={result} />;
    return (
      <QueryScreen title={t('billing.closure.title')} query={previewQuery}>
        {(preview) => (
          <CloseAccountForm customer={customer} preview={preview} onSubmit={submitClosure} />
        )}
      </QueryScreen>
    );
  }

  return (
    <CustomerDetailsLoader customerId={customerId}>
      {({ customer }) => renderStep(customer)}
    </CustomerDetailsLoader>
  );
}
