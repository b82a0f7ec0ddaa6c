import type { Translation } from '../../translation';
import type * as en from '../en/expert';

export const expert: Translation<typeof en.expert> = {
  queue: {
    title: 'ಹೊಸ ಪ್ರಶ್ನೆಗಳು',
    heading: 'ಉತ್ತರಿಸಬೇಕಾದವು',
    order: 'ಹಳೆಯವು ಮೊದಲು',
    allLanguages: 'ಎಲ್ಲಾ ಭಾಷೆ',
    emptyTitle: 'ಯಾವ ಪ್ರಶ್ನೆಯೂ ಬಾಕಿ ಇಲ್ಲ',
    emptyMessage: 'ಹೊಸ ಪ್ರಶ್ನೆಗಳು ಇಲ್ಲಿ ತಾವಾಗಿಯೇ ಕಾಣುತ್ತವೆ.',
    filteredMessage: 'ಬೇರೆ ಬೆಳೆ ಅಥವಾ ಭಾಷೆಯಲ್ಲಿ ಇರಬಹುದು.',
    showAll: 'ಎಲ್ಲಾ ಪ್ರಶ್ನೆ ತೋರಿಸಿ',
  },
  assignments: {
    title: 'ನನ್ನ ಪ್ರಶ್ನೆಗಳು',
    emptyTitles: {
      needs_reply: 'ಯಾವ ಉತ್ತರವೂ ಬಾಕಿ ಇಲ್ಲ',
      answered: 'ಉತ್ತರಿಸಿದ ಪ್ರಶ್ನೆಗಳಿಲ್ಲ',
      closed: 'ಮುಗಿದ ಪ್ರಶ್ನೆಗಳಿಲ್ಲ',
    },
    emptyMessage: 'ನೀವು ತೆಗೆದುಕೊಂಡ ಪ್ರಶ್ನೆಗಳು ಇಲ್ಲಿ ಕಾಣುತ್ತವೆ.',
    openQueue: 'ಹೊಸ ಪ್ರಶ್ನೆಗಳನ್ನು ನೋಡಿ',
  },
  statuses: {
    open: 'ಹೊಸದು',
    needs_reply: 'ಉತ್ತರ ಬಾಕಿ',
    answered: 'ಉತ್ತರಿಸಲಾಗಿದೆ',
    closed: 'ಮುಗಿದಿದೆ',
  },
  photoCount_one: '{{count, number}} ಫೋಟೋ',
  photoCount_other: '{{count, number}} ಫೋಟೋಗಳು',
  thread: {
    conversation: 'ಸಂಭಾಷಣೆ',
    plotDetails: 'ತಾಕಿನ ವಿವರ',
    claim: 'ಈ ಪ್ರಶ್ನೆ ತೆಗೆದುಕೊಳ್ಳಿ',
    release: 'ಹಿಂತಿರುಗಿಸಿ',
    reply: 'ನಿಮ್ಮ ಉತ್ತರ ಬರೆಯಿರಿ',
    claimDeadline: '{{time}} ಒಳಗೆ ಉತ್ತರಿಸಿ, ಇಲ್ಲದಿದ್ದರೆ ಇದು ಹೊಸ ಪ್ರಶ್ನೆಗಳಿಗೆ ಮರಳುತ್ತದೆ.',
  },
  plot: {
    missingTitle: 'ತಾಕಿನ ವಿವರ ಇಲ್ಲ',
    missingMessage: 'ಈ ಪ್ರಶ್ನೆಗೆ ತಾಕು ಸೇರಿಸಿಲ್ಲ. ಬೇಕಾದ ವಿವರವನ್ನು ರೈತರಲ್ಲಿ ಕೇಳಿ.',
    stageDay: '{{stage}}, {{day}}ನೇ ದಿನ',
    transplanting: 'ನಾಟಿ',
    activities: 'ಇತ್ತೀಚಿನ ಕೆಲಸ',
    noActivities: 'ರೈತರು ಯಾವ ಕೆಲಸವನ್ನೂ ದಾಖಲಿಸಿಲ್ಲ.',
    alerts: 'ಇತ್ತೀಚಿನ ಸೂಚನೆಗಳು',
    noAlerts: 'ಈ ತಾಕಿಗೆ ಯಾವ ಸೂಚನೆಯೂ ಇಲ್ಲ.',
    noReadings: 'ಈ ಹೊಲದ ಸೆನ್ಸರ್ ರೀಡಿಂಗ್ ಇಲ್ಲ.',
  },
};
