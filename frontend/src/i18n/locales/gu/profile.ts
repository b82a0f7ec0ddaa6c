import type { Translation } from '../../translation';
import type * as en from '../en/profile';

export const profile: Translation<typeof en.profile> = {
  title: 'તમારા વિશે',
  welcomeTitle: 'ઋતુમિત્રમાં સ્વાગત છે',
  welcomeMessage: 'પહેલાં તમારું નામ અને જિલ્લો જણાવો. પછી ખેતર ઉમેરો.',
  name: 'તમારું નામ',
  districtHint: 'થોડા અક્ષર લખીને પસંદ કરો, અથવા આખું નામ લખો.',
};
