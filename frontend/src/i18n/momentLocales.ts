import identity from 'lodash/identity';
import moment from 'moment';
import 'moment/locale/gu';
import 'moment/locale/hi';
import 'moment/locale/kn';
import 'moment/locale/mr';
import 'moment/locale/te';

type DayPart = 'night' | 'morning' | 'afternoon' | 'evening';

const DAY_PART_NAMES: Record<string, Record<DayPart, string>> = {
  hi: { night: 'रात', morning: 'सुबह', afternoon: 'दोपहर', evening: 'शाम' },
  mr: { night: 'रात्री', morning: 'सकाळी', afternoon: 'दुपारी', evening: 'संध्याकाळी' },
  te: { night: 'రాత్రి', morning: 'ఉదయం', afternoon: 'మధ్యాహ్నం', evening: 'సాయంత్రం' },
  gu: { night: 'રાત્રે', morning: 'સવારે', afternoon: 'બપોરે', evening: 'સાંજે' },
  kn: { night: 'ರಾತ್ರಿ', morning: 'ಬೆಳಿಗ್ಗೆ', afternoon: 'ಮಧ್ಯಾಹ್ನ', evening: 'ಸಂಜೆ' },
};

const HINDI_MONTH_NAMES = 'जनवरी फरवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर';
const GUJARATI_MONTH_NAMES = 'જાન્યુઆરી ફેબ્રુઆરી માર્ચ એપ્રિલ મે જૂન જુલાઈ ઑગસ્ટ સપ્ટેમ્બર ઑક્ટોબર નવેમ્બર ડિસેમ્બર';

/**
 * Corrects moment's locales, which write digits in their own script, call 10 am the afternoon,
 * spell Hindi months in two ways, and misspell some weekdays and the Gujarati October.
 */
export function configureMomentLocales(): void {
  for (const [language, names] of Object.entries(DAY_PART_NAMES)) {
    moment.updateLocale(language, {
      postformat: identity,
      meridiem: (hour) => names[getDayPart(hour)],
    });
  }
  moment.updateLocale('hi', { weekdaysShort: ['रवि', 'सोम', 'मंगल', 'बुध', 'गुरु', 'शुक्र', 'शनि'] });
  moment.updateLocale('mr', { weekdaysShort: ['रवि', 'सोम', 'मंगळ', 'बुध', 'गुरु', 'शुक्र', 'शनि'] });
  moment.updateLocale('gu', { weekdaysShort: ['રવિ', 'સોમ', 'મંગળ', 'બુધ', 'ગુરુ', 'શુક્ર', 'શનિ'] });
  moment.updateLocale('hi', { months: HINDI_MONTH_NAMES.split(' ') });
  moment.updateLocale('gu', { months: GUJARATI_MONTH_NAMES.split(' ') });

  // Loading or updating a locale makes it the global one.
  moment.locale('en');
}

function getDayPart(hour: number): DayPart {
  if (hour < 4 || hour >= 20) return 'night';
  if (hour < 12) return 'morning';
  return hour < 16 ? 'afternoon' : 'evening';
}
