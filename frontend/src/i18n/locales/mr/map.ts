import type { Translation } from '../../translation';
import type * as en from '../en/map';

export const map: Translation<typeof en.map> = {
  title: 'तुमचे शेत दाखवा',
  label: 'नकाशा',
  hint: 'नकाशा सरकवून पिन तुमच्या गावाजवळ आणा.',
  zoomIn: 'नकाशा मोठा करा',
  zoomOut: 'नकाशा लहान करा',
  confirm: 'माझे शेत इथे आहे',
  near: '{{place}} जवळ',
  distanceFrom: '{{place}} पासून {{distance}} किमी',
  noPlaceNearby: 'नकाशावरील सर्व गावांपासून दूर',
  kilometres: '{{distance}} किमी',
  showVillages: 'इथली गावे दाखवा',
};
