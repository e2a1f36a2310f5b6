import type { Customer } from '@domain/customer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../../components';
import { useAccountClosure } from '../../../hooks/queries/accountClosure';
import { CustomerDetailsLoader } from '../../shared/CustomerDetailsLoader';
import type { StackScreenProps } from '../../shared/params';
import { CloseAccountForm } from './CloseAccountForm';
import { ClosureConfirmation } from './ClosureConfirmation';

export function CloseAccountScreen({ route }: StackScreenProps<'CloseAccount'>): ReactElement {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const { previewQuery, result, closeAccount } = useAccountClosure(customerId);

  function renderStep(customer: Customer): ReactElement {
    if (result) return <ClosureConfirmation customer={customer} result={result} />;
    return (
      <QueryScreen title={t('billing.closure.title')} query={previewQuery}>
        {(preview) => (
          <CloseAccountForm customer={customer} preview={preview} onSubmit={closeAccount} />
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
