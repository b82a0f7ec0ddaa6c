import type { Translation } from '../../translation';
import type * as en from '../en/alerts';

export const alertTypes: Translation<typeof en.alertTypes> = {
  irrigation: 'నీటి తడి',
  pest: 'చీడపీడలు',
  nutrition: 'పోషకాలు',
  weather: 'వాతావరణం',
};

export const alerts: Translation<typeof en.alerts> = {
  title: 'హెచ్చరికలు',
  titles: {
    irrigation: 'నీటి తడి హెచ్చరిక',
    pest: 'చీడపీడల హెచ్చరిక',
    nutrition: 'పోషకాల హెచ్చరిక',
    weather: 'వాతావరణ హెచ్చరిక',
  },
  bellLabel_one: 'హెచ్చరికలు, {{count, number}} కొత్తది',
  bellLabel_other: 'హెచ్చరికలు, {{count, number}} కొత్తవి',
  newCount_one: '{{count, number}} కొత్తది',
  newCount_other: '{{count, number}} కొత్తవి',
  waterDepth: 'నీటి లోతు',
  pumpTime: 'మోటారు సమయం',
  kilograms: '{{value}} కిలోలు',
  products: {
    urea: 'యూరియా',
    dap: 'డీఏపీ',
    mop: 'ఎంఓపీ',
  },
  why: 'ఎందుకు',
  whatToLookFor: 'ఏం గమనించాలి',
  whatToDo: 'ఏం చేయాలి',
  calculation: 'ఎలా లెక్కించాం',
  readingTime: 'సెన్సార్ రీడింగ్: {{time}}',
};
