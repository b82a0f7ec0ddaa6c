import type { Translation } from '../../translation';
import type * as en from '../en/expert';

export const expert: Translation<typeof en.expert> = {
  queue: {
    title: 'નવા પ્રશ્નો',
    heading: 'જવાબની રાહમાં',
    order: 'જૂના પહેલાં',
    allLanguages: 'બધી ભાષા',
    emptyTitle: 'કોઈ પ્રશ્ન બાકી નથી',
    emptyMessage: 'નવા પ્રશ્નો અહીં આપમેળે દેખાશે.',
    filteredMessage: 'બીજા પાક કે ભાષામાં પ્રશ્નો હોઈ શકે.',
    showAll: 'બધા પ્રશ્નો બતાવો',
  },
  assignments: {
    title: 'મારા પ્રશ્નો',
    emptyTitles: {
      needs_reply: 'કોઈ જવાબ બાકી નથી',
      answered: 'જવાબ આપેલો કોઈ પ્રશ્ન નથી',
      closed: 'કોઈ બંધ પ્રશ્ન નથી',
    },
    emptyMessage: 'તમે લીધેલા પ્રશ્નો અહીં દેખાશે.',
    openQueue: 'નવા પ્રશ્નો જુઓ',
  },
  statuses: {
    open: 'નવો',
    needs_reply: 'જવાબ બાકી',
    answered: 'જવાબ આપ્યો',
    closed: 'બંધ',
  },
  photoCount_one: '{{count, number}} ફોટો',
  photoCount_other: '{{count, number}} ફોટા',
  thread: {
    conversation: 'વાતચીત',
    plotDetails: 'પ્લોટની વિગત',
    claim: 'આ પ્રશ્ન લો',
    release: 'પ્રશ્ન પાછો આપો',
    reply: 'તમારો જવાબ લખો',
    claimDeadline: '{{time}} વાગ્યા સુધીમાં જવાબ આપો, નહીં તો આ નવા પ્રશ્નોમાં પાછો જશે.',
  },
  plot: {
    missingTitle: 'પ્લોટની વિગત નથી',
    missingMessage: 'આ પ્રશ્ન સાથે પ્લોટ જોડેલો નથી. જરૂરી વિગત ખેડૂતને પૂછો.',
    stageDay: '{{stage}}, દિવસ {{day}}',
    transplanting: 'રોપણી',
    activities: 'તાજેતરનાં કામ',
    noActivities: 'ખેડૂતે કોઈ કામ નોંધ્યું નથી.',
    alerts: 'તાજેતરની સૂચનાઓ',
    noAlerts: 'આ પ્લોટ માટે કોઈ સૂચના નથી.',
    noReadings: 'આ ખેતરના સેન્સરનું કોઈ રીડિંગ નથી.',
  },
};
