import type { Translation } from '../../translation';
import type * as en from '../en/notifications';

export const notifications: Translation<typeof en.notifications> = {
  channelName: 'ખેતરની સૂચનાઓ અને નિષ્ણાતના જવાબ',
  promptTitle: 'પાણી આપવાનો સમય તરત જાણો',
  promptMessage: 'ફોનને સૂચનાઓ અને નિષ્ણાતના જવાબ બતાવવા દો.',
  allow: 'ચાલુ કરો',
  later: 'હમણાં નહીં',
  off: 'આ ફોનમાં નોટિફિકેશન બંધ છે. સૂચનાઓ એપમાં દેખાતી રહેશે.',
};
