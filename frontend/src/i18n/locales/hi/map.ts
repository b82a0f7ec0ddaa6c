import type { Translation } from '../../translation';
import type * as en from '../en/map';

export const map: Translation<typeof en.map> = {
  title: 'अपना खेत दिखाएँ',
  label: 'नक्शा',
  hint: 'नक्शा खिसकाकर पिन को अपने गाँव के पास लाएँ।',
  zoomIn: 'नक्शा बड़ा करें',
  zoomOut: 'नक्शा छोटा करें',
  confirm: 'मेरा खेत यहाँ है',
  near: '{{place}} के पास',
  distanceFrom: '{{place}} से {{distance}} किमी',
  noPlaceNearby: 'नक्शे के सभी गाँवों से दूर',
  kilometres: '{{distance}} किमी',
  showVillages: 'यहाँ के गाँव दिखाएँ',
};
