import type { useAction } from '../../hooks';
import { ActionButton } from './ActionButton';
import type { IconName } from './Icon';
import { ErrorBanner } from './StateViews';

interface SubmitButtonProps {
  label: string;
  icon: IconName;
  action: ReturnType<typeof useAction<[]>>;
}

/** A screen's main button, under the reason why `action` last failed. */
export function SubmitButton({ action, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <ErrorBanner error={action.error} />
      <ActionButton {...buttonProps} isLoading={action.isRunning} onPress={action.run} />
    </>
  );
}
