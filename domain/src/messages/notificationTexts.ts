import truncate from 'lodash/truncate.js';
import type { Alert } from '../schemas/alert';
import type { Language } from '../schemas/common';
import type { PushPayload } from '../schemas/notification';
import { describeAlert } from './describeAlert';
import { formatMessage } from './formatMessage';

const MAX_REPLY_PREVIEW_LENGTH = 140;

type NotificationText = Pick<PushPayload, 'title' | 'body'>;

export function formatAlertNotification(
  alert: Pick<Alert, 'calculationInputs'>,
  { farmName, plotName }: { farmName: string; plotName: string | null },
  language: Language,
): NotificationText {
  const { title, summary, cropName } = describeAlert(alert, language);
  const bodyParts =
    cropName === null ? [farmName, summary] : [farmName, plotName || cropName, summary];
  return { title, body: bodyParts.join(' · ') };
}

export function formatExpertReplyNotification(
  replyText: string,
  language: Language,
): NotificationText {
  return {
    title: formatMessage(language, 'expertReplyTitle', {}),
    body: truncate(replyText, { length: MAX_REPLY_PREVIEW_LENGTH, separator: ' ', omission: '…' }),
  };
}
