import type { GeoLocation } from '@ritumitra/domain';
import { useMemo } from 'react';
import { useAppSelector } from '../../../hooks';
import { selectUser } from '../../../store';
import { searchDistricts } from '../data/districtSearch';
import { type Camera, DISTRICT_ZOOM, MIN_ZOOM, VILLAGE_ZOOM } from '../geometry/camera';
import { projectCoordinates } from '../geometry/projection';

const CENTRAL_INDIA = { lat: 21, lon: 77.5 };

/** Centres on `location`, else on the user's district, else on the whole country. */
export function useInitialCamera(location: GeoLocation | undefined): Camera {
  const districtText = useAppSelector((state) => selectUser(state).district);
  return useMemo(() => {
    if (location) return { ...projectCoordinates(location), zoom: VILLAGE_ZOOM };
    const [district] = searchDistricts(districtText ?? '');
    if (district) return { ...projectCoordinates(district), zoom: DISTRICT_ZOOM };
    return { ...projectCoordinates(CENTRAL_INDIA), zoom: MIN_ZOOM };
  }, [location, districtText]);
}
