import type { Translation } from '../../translation';
import type * as en from '../en/alerts';

export const alertTypes: Translation<typeof en.alertTypes> = {
  irrigation: 'પિયત',
  pest: 'રોગ-જીવાત',
  nutrition: 'પોષણ',
  weather: 'હવામાન',
};

export const alerts: Translation<typeof en.alerts> = {
  title: 'સૂચનાઓ',
  titles: {
    irrigation: 'પિયતની સૂચના',
    pest: 'રોગ-જીવાતની સૂચના',
    nutrition: 'પોષણની સૂચના',
    weather: 'હવામાનની સૂચના',
  },
  bellLabel_one: 'સૂચનાઓ, {{count, number}} નવી',
  bellLabel_other: 'સૂચનાઓ, {{count, number}} નવી',
  newCount_one: '{{count, number}} નવી',
  newCount_other: '{{count, number}} નવી',
  waterDepth: 'પાણીની ઊંડાઈ',
  pumpTime: 'પંપનો સમય',
  kilograms: '{{value}} કિલો',
  products: {
    urea: 'યુરિયા',
    dap: 'ડીએપી',
    mop: 'એમઓપી',
  },
  why: 'શા માટે',
  whatToLookFor: 'શું જોવું',
  whatToDo: 'શું કરવું',
  calculation: 'ગણતરી કેવી રીતે કરી',
  readingTime: 'સેન્સરનું રીડિંગ: {{time}}',
};
