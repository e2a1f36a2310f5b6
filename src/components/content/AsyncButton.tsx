import type { ReactElement } from 'react';

import { useAsyncAction } from '../../hooks';
import { Button, type ButtonProps } from '../basics/Button';
import { ErrorNotice } from './ErrorNotice';

interface AsyncButtonProps extends Omit<ButtonProps, 'onPress'> {
  onPress: () => Promise<unknown>;
}

/** Spins until `onPress` settles, and shows a rejection above itself. */
export function AsyncButton({ onPress, ...buttonProps }: AsyncButtonProps): ReactElement {
  const { run, isRunning, error } = useAsyncAction();
  return (
    <>
      <ErrorNotice error={error} />
      <Button isLoading={isRunning} {...buttonProps} onPress={() => void run(onPress)} />
    </>
  );
}
