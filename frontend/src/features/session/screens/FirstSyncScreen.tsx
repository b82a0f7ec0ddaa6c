import { useTranslation } from 'react-i18next';
import { ErrorView, LoadingView, ScreenFrame } from '../../../components/ui';
import { useAction, useAppSelector, useRuntime } from '../../../hooks';

interface FirstSyncScreenProps {
  catalogError: unknown;
  onRetryCatalog: () => Promise<unknown>;
}

/** Shown after a sign-in, until the user's records and the crop catalogue are on the phone. */
export function FirstSyncScreen({ catalogError, onRetryCatalog }: FirstSyncScreenProps) {
  const { t } = useTranslation();
  const { requestSync } = useRuntime();
  const syncFailureCode = useAppSelector((state) => state.connection.syncFailureCode);
  const retry = useAction(() => Promise.all([requestSync(), onRetryCatalog()]));
  const error = syncFailureCode ? { code: syncFailureCode } : catalogError;

  return (
    <ScreenFrame title={t('common.appName')} hasBackButton={false}>
      {error && !retry.isRunning ? (
        <ErrorView error={error} onRetry={retry.run} />
      ) : (
        <LoadingView />
      )}
    </ScreenFrame>
  );
}
