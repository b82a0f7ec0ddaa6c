import type { Translation } from '../../translation';
import type * as en from '../en/notifications';

export const notifications: Translation<typeof en.notifications> = {
  channelName: 'खेत की सूचनाएँ और विशेषज्ञ के जवाब',
  promptTitle: 'पानी देने का समय आते ही जानें',
  promptMessage: 'फ़ोन को सूचनाएँ और विशेषज्ञ के जवाब दिखाने दें।',
  allow: 'चालू करें',
  later: 'अभी नहीं',
  off: 'इस फ़ोन पर नोटिफ़िकेशन बंद हैं। सूचनाएँ ऐप में दिखती रहेंगी।',
};
