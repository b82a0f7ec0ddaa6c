import type { Translation } from '../../translation';
import type * as en from '../en/content';

export const content: Translation<typeof en.content> = {
  notInYourLanguage: 'તમારી ભાષામાં નથી',
  myCrops: 'મારા પાક',
  video: {
    title: 'વીડિયો',
    play: 'વીડિયો ચલાવો',
    loadFailed: 'વીડિયો ખૂલ્યો નથી. ઇન્ટરનેટ તપાસો અને ફરી પ્રયાસ કરો.',
    emptyTitle: 'હજી કોઈ વીડિયો નથી',
    emptyMessage: 'નવા વીડિયો અહીં દેખાશે. થોડા દિવસ પછી ફરી જુઓ.',
    showAllCrops: 'બધા પાક બતાવો',
  },
  news: {
    title: 'લેખ',
    forYourCrops: 'તમારા પાક માટે',
    emptyTitle: 'હજી કોઈ સમાચાર નથી',
    emptyMessage: 'તમારા પાકના લેખ અહીં દેખાશે. થોડા દિવસ પછી ફરી જુઓ.',
    openLink: 'વેબસાઇટ પર વાંચો',
  },
};
