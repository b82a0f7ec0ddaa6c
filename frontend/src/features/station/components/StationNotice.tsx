import { type LinkedStation, READING_MAX_AGE_MS } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../../components/ui';
import { useNow } from '../../../hooks';

interface StationNoticeProps {
  station: LinkedStation;
  /** True when the phone could not ask for newer readings. */
  isUnconfirmed: boolean;
}

/** Explains the effect of missing readings on the advice. Renders nothing for an online station. */
export function StationNotice({ station, isUnconfirmed }: StationNoticeProps) {
  const { t } = useTranslation();
  const now = useNow();
  if (station.status === 'online') return null;

  const noticeKey = isUnconfirmed ? 'unconfirmed' : getNoticeKey(station, now);
  return <StatusBanner icon="information" message={t(`station.notices.${noticeKey}`)} />;
}

function getNoticeKey({ status, lastSeen }: LinkedStation, now: Date) {
  if (lastSeen === null) return 'neverSeen';
  if (status === 'offline') return 'offline';
  return now.getTime() - Date.parse(lastSeen) < READING_MAX_AGE_MS ? 'delayed' : 'forecastOnly';
}
