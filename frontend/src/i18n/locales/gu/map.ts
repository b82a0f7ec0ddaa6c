import type { Translation } from '../../translation';
import type * as en from '../en/map';

export const map: Translation<typeof en.map> = {
  title: 'તમારું ખેતર બતાવો',
  label: 'નકશો',
  hint: 'નકશો ખસેડીને પિન તમારા ગામ પાસે લાવો.',
  zoomIn: 'નકશો મોટો કરો',
  zoomOut: 'નકશો નાનો કરો',
  confirm: 'મારું ખેતર અહીં છે',
  near: '{{place}} પાસે',
  distanceFrom: '{{place}} થી {{distance}} કિમી',
  noPlaceNearby: 'નકશાનાં બધાં ગામોથી દૂર',
  kilometres: '{{distance}} કિમી',
  showVillages: 'અહીંનાં ગામ બતાવો',
};
