import { useTranslation } from 'react-i18next';
import { SyncStatusLine } from '../../../components/sync';
import { StatusBanner } from '../../../components/ui';
import { useAppSelector } from '../../../hooks';
import { getFailureCode } from '../../../services/httpClient';
import { selectIsOffline } from '../../../store';

interface RefreshFailureBannerProps {
  query: { error?: unknown; fulfilledTimeStamp?: number };
}

/** Says why the shown result of `query` is not live, and how old it is. */
export function RefreshFailureBanner({ query }: RefreshFailureBannerProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline && !query.error) return null;

  const code = isOffline ? 'network_unavailable' : getFailureCode(query.error);
  return (
    <>
      <SyncStatusLine updatedAt={query.fulfilledTimeStamp} />
      <StatusBanner message={t(`errors.${code}`)} />
    </>
  );
}
