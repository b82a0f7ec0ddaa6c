import { DAY_MS } from '@ritumitra/domain';
import uniq from 'lodash/uniq';
import { useAppSelector, useAutoRefetch } from '../../../hooks';
import { selectPlots } from '../../../store';
import { useGetCropGuidanceQuery } from '../store/guidanceApi';

/** Keeps the guidance of every growing crop on the phone, for reading offline. Renders nothing. */
export function GuidancePrefetcher() {
  const activePlots = useAppSelector(selectPlots).filter((plot) => plot.status === 'active');
  const cropIds = uniq(activePlots.map((plot) => plot.cropId));
  return cropIds.map((cropId) => <CropGuidanceSubscription key={cropId} cropId={cropId} />);
}

function CropGuidanceSubscription({ cropId }: { cropId: string }) {
  const query = useGetCropGuidanceQuery(cropId, { refetchOnMountOrArgChange: false });
  useAutoRefetch(query, { maxAgeMs: 7 * DAY_MS });
  return null;
}
