import type { Translation } from '../../translation';
import type * as en from '../en/notifications';

export const notifications: Translation<typeof en.notifications> = {
  channelName: 'పొలం హెచ్చరికలు, నిపుణుల జవాబులు',
  promptTitle: 'నీరు పెట్టే సమయం వెంటనే తెలుసుకోండి',
  promptMessage: 'హెచ్చరికలు, నిపుణుల జవాబులు ఫోన్‌లో కనిపించేలా అనుమతించండి.',
  allow: 'ఆన్ చేయండి',
  later: 'ఇప్పుడు వద్దు',
  off: 'ఈ ఫోన్‌లో నోటిఫికేషన్లు ఆఫ్‌లో ఉన్నాయి. హెచ్చరికలు యాప్‌లో కనిపిస్తాయి.',
};
