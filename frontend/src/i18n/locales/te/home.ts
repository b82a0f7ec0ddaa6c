import type { Translation } from '../../translation';
import type * as en from '../en/home';

export const home: Translation<typeof en.home> = {
  greeting: 'నమస్కారం, {{name}}',
  unread: 'కొత్తవి',
  newAlerts: 'కొత్త హెచ్చరికలు',
  allAlerts: 'అన్ని హెచ్చరికలు చూడండి',
  morePlots_one: 'మరో {{count, number}} మడి చూడండి',
  morePlots_other: 'మరో {{count, number}} మడులు చూడండి',
  benefits: {
    irrigation: 'నీరు ఎప్పుడు, ఎంత పెట్టాలి',
    weather: '7 రోజుల వాతావరణ సూచన',
    pest: 'చీడపీడల ముందస్తు హెచ్చరిక',
  },
};
