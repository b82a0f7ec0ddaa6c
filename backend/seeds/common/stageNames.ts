import type { Translations } from '../definitions';

/** Each name is short enough for five stages to fit side by side on a 360 px screen. */
export const STAGE_NAMES = {
  seedling: { en: 'Seedling', hi: 'पौध', mr: 'रोप', te: 'మొలక', gu: 'ઉગાવો', kn: 'ಸಸಿ' },
  planting: { en: 'Planting', hi: 'रोपाई', mr: 'लागवड', te: 'నాట్లు', gu: 'રોપણી', kn: 'ನಾಟಿ' },
  settPlanting: { en: 'Planting', hi: 'बुवाई', mr: 'लागण', te: 'నాటడం', gu: 'રોપણી', kn: 'ನಾಟಿ' },
  growth: { en: 'Growth', hi: 'बढ़वार', mr: 'वाढ', te: 'ఎదుగుదల', gu: 'વિકાસ', kn: 'ಬೆಳವಣಿಗೆ' },
  tillering: { en: 'Tillering', hi: 'कल्ले', mr: 'फुटवे', te: 'పిలకలు', gu: 'ફૂટ', kn: 'ತೆಂಡೆ' },
  flowering: { en: 'Flowering', hi: 'फूल', mr: 'फुलोरा', te: 'పూత', gu: 'ફૂલ', kn: 'ಹೂವು' },
  heading: { en: 'Ears', hi: 'बाली', mr: 'ओंबी', te: 'వెన్ను', gu: 'ડૂંડી', kn: 'ತೆನೆ' },
  riceHeading: { en: 'Panicles', hi: 'बाली', mr: 'लोंबी', te: 'వెన్ను', gu: 'કંટી', kn: 'ತೆನೆ' },
  bolls: { en: 'Bolls', hi: 'टिंडे', mr: 'बोंडे', te: 'కాయలు', gu: 'જીંડવા', kn: 'ಕಾಯಿ' },
  pods: { en: 'Pods', hi: 'फली', mr: 'शेंगा', te: 'కాయలు', gu: 'શીંગ', kn: 'ಕಾಯಿ' },
  chickpeaPods: { en: 'Pods', hi: 'फली', mr: 'घाटे', te: 'కాయలు', gu: 'પોપટા', kn: 'ಕಾಯಿ' },
  grain: { en: 'Grain', hi: 'दाना', mr: 'दाणे', te: 'గింజ', gu: 'દાણા', kn: 'ಕಾಳು' },
  cobs: { en: 'Cobs', hi: 'भुट्टे', mr: 'कणसे', te: 'కండెలు', gu: 'ડોડા', kn: 'ತೆನೆ' },
  bulbs: { en: 'Bulbs', hi: 'कंद', mr: 'कंद', te: 'గడ్డలు', gu: 'કંદ', kn: 'ಗಡ್ಡೆ' },
  fruit: { en: 'Fruit', hi: 'फल', mr: 'फळे', te: 'కాయలు', gu: 'ફળ', kn: 'ಕಾಯಿ' },
  ripening: { en: 'Ripening', hi: 'पकाव', mr: 'पक्वता', te: 'పక్వం', gu: 'પાકટ', kn: 'ಪಕ್ವತೆ' },
  picking: { en: 'Picking', hi: 'तुड़ाई', mr: 'तोडणी', te: 'కోత', gu: 'વીણી', kn: 'ಕೊಯ್ಲು' },
  cottonPicking: { en: 'Picking', hi: 'चुनाई', mr: 'वेचणी', te: 'ఏరడం', gu: 'વીણી', kn: 'ಕೊಯ್ಲು' },
} satisfies Record<string, Translations>;
