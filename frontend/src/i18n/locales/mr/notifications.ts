import type { Translation } from '../../translation';
import type * as en from '../en/notifications';

export const notifications: Translation<typeof en.notifications> = {
  channelName: 'शेताच्या सूचना आणि तज्ज्ञांची उत्तरे',
  promptTitle: 'पाणी द्यायची वेळ लगेच कळेल',
  promptMessage: 'फोनला सूचना आणि तज्ज्ञांची उत्तरे दाखवू द्या.',
  allow: 'चालू करा',
  later: 'आत्ता नको',
  off: 'या फोनवर नोटिफिकेशन बंद आहेत. सूचना ॲपमध्ये दिसत राहतील.',
};
