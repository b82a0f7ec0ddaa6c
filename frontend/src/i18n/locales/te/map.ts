import type { Translation } from '../../translation';
import type * as en from '../en/map';

export const map: Translation<typeof en.map> = {
  title: 'మీ పొలం చూపించండి',
  label: 'మ్యాప్',
  hint: 'మ్యాప్‌ను జరిపి, పిన్‌ను మీ ఊరి దగ్గర పెట్టండి.',
  zoomIn: 'మ్యాప్ పెద్దది చేయండి',
  zoomOut: 'మ్యాప్ చిన్నది చేయండి',
  confirm: 'నా పొలం ఇక్కడ ఉంది',
  near: '{{place}} దగ్గర',
  distanceFrom: '{{place}} నుంచి {{distance}} కి.మీ',
  noPlaceNearby: 'మ్యాప్‌లోని ఊళ్లకు దూరంగా',
  kilometres: '{{distance}} కి.మీ',
  showVillages: 'ఇక్కడి ఊళ్లు చూపించండి',
};
