import mapValues from 'lodash/mapValues.js';
import { describe, expect, it } from 'vitest';
import {
  LANGUAGES,
  describeAlert,
  formatAlertNotification,
  formatExpertReplyNotification,
  formatSignInSms,
} from '../..';
import { createAlertStore } from '../../alerts/__tests__/alertStore';
import {
  NUTRITION_RULE,
  TODAY,
  buildCanopyReadings,
  buildIrrigation,
  buildPestRule,
  buildRule,
} from '../../irrigation/__tests__/fixtures';
import { CATALOGS } from '../catalogs';
import { formatMinutes } from '../formatMessage';

const raiseAlert = (type, options) => createAlertStore(type).runRules(options);
const describeIrrigation = (options, language = 'en') =>
  describeAlert(raiseAlert('irrigation', options), language);
const listEquations = (options) =>
  describeIrrigation(options).steps.map(({ expression, result }) => `${expression} = ${result}`);

const SCRIPTS = { hi: 'Devanagari', mr: 'Devanagari', te: 'Telugu', gu: 'Gujarati', kn: 'Kannada' };

describe('catalogs', () => {
  const listParameters = (catalog) => mapValues(catalog, (text) => text.match(/\{\w+\}/g)?.sort());

  it.each(Object.keys(SCRIPTS))('%s has the parameters of English and no others', (language) => {
    expect(listParameters(CATALOGS[language])).toEqual(listParameters(CATALOGS.en));
  });

  it.each(Object.entries(SCRIPTS))('%s has only %s letters', (language, script) => {
    const text = Object.values(CATALOGS[language])
      .join()
      .replace(/\{\w+\}|°C/g, '');
    expect(text).not.toMatch(new RegExp(`(?!\\p{Script=${script}})\\p{Letter}`, 'u'));
  });
});

describe('describeAlert', () => {
  const hazards = ['heavy_rain', 'heat', 'cold', 'wind'].map((kind) => ({
    kind,
    date: TODAY,
    value: 70,
  }));
  const alerts = [
    raiseAlert('irrigation', { vwcPct: 18, plot: { pumpFlowLpm: 300 } }),
    raiseAlert('irrigation', { vwcPct: 1, cropDay: 100 }),
    raiseAlert('irrigation', { vwcPct: 18, irrigations: [buildIrrigation(0)] }),
    raiseAlert('pest', {
      cropDay: 0,
      canopyReadings: buildCanopyReadings(7),
      rules: [buildPestRule('rust'), buildPestRule('thrips', { trigger: 'stage_start' })],
    }),
    raiseAlert('nutrition', { cropDay: 0, rules: [NUTRITION_RULE], forecast: { hazards } }),
    raiseAlert('weather', { forecast: { hazards } }),
  ];

  it.each(LANGUAGES)('fills every parameter with Latin digits in %s', (language) => {
    const text = JSON.stringify(alerts.map((alert) => describeAlert(alert, language)));
    expect(text).not.toMatch(/\{\w+\}|undefined|NaN|(?![0-9])\p{Decimal_Number}/u);
  });

  it('gives the reason and the litres of a sensor alert', () => {
    expect(describeIrrigation({ vwcPct: 18 })).toMatchObject({
      reason: 'Soil moisture 18% is below 22%. No rain is expected in the next 48 hours.',
      action: 'Give 2,06,397 litres of water today (51 mm). Follow the guide.',
    });
  });

  it("words the alert in the reader's language", () => {
    expect(describeIrrigation({ vwcPct: 18 }, 'hi')).toMatchObject({
      title: '2,06,397 लीटर पानी दें',
      cropName: 'कपास',
    });
  });

  it.each([
    ['Rain could not be checked', { vwcPct: 18, forecast: null }],
    ['2.5 mm of rain is forecast', { vwcPct: 18, forecast: { rainNext48hMm: 2.5 } }],
    ['if you can get water', { vwcPct: 18, plot: { irrigation: 'rainfed' } }],
    ['The last watering we know of was on 6 July', { irrigations: [buildIrrigation(-9)] }],
    ['The soil sensor seems faulty', { vwcPct: 1 }],
    [
      'You watered, but the sensor still reads dry',
      { vwcPct: 18, irrigations: [buildIrrigation(0)] },
    ],
  ])('says "%s"', (expected, options) => {
    const { reason, action } = describeIrrigation(options);
    expect(`${reason} ${action}`).toContain(expected);
  });

  it("omits the stage's watering tip on a rainfed plot", () => {
    expect(
      describeIrrigation({ vwcPct: 18, plot: { irrigation: 'rainfed' } }).action,
    ).not.toContain('Follow the guide.');
  });

  it('leads with the largest product, and still lists a trace of urea', () => {
    const rates = { nitrogen: 25, phosphorus: 60, potassium: 40 };
    const rule = buildRule('nutrition', { irrigatedKgPerAcre: rates, rainfedKgPerAcre: rates });
    expect(
      describeAlert(raiseAlert('nutrition', { cropDay: 0, rules: [rule] }), 'en').action,
    ).toMatch(/^Apply 130 kg DAP.*67 kg MOP.*3\.3 kg urea/);
  });

  it('gives nutrients, then products in kilograms and bags', () => {
    const { reason, action } = describeAlert(
      raiseAlert('nutrition', { cropDay: 0, rules: [NUTRITION_RULE] }),
      'en',
    );
    expect(reason).toContain('20 kg nitrogen, 10 kg phosphorus.');
    expect(action).toContain(
      'Apply 35 kg urea (about 0.8 bags). Apply 22 kg DAP (about 0.4 bags).',
    );
  });
});

describe('calculation steps', () => {
  it('lead from the probe value to the pump time', () => {
    expect(
      listEquations({
        vwcPct: 18,
        plot: { irrigation: 'drip', wettedAreaPct: 40, pumpFlowLpm: 300 },
      }),
    ).toEqual([
      '35% − 18% = 17%',
      '17% × 300 mm = 51 mm',
      '51 mm × 40% = 20.4 mm',
      '20.4 mm × 4,047 = 82,559 L',
      '82,559 L ÷ 90% ÷ 300 L/min = 5 hours 6 minutes',
    ]);
  });

  it('lead from the depletion to the litres of a ponded crop', () => {
    expect(listEquations({ cropDay: 8, waterUse: { isPonded: true } })).toEqual([
      '39 mm − 19 mm = 20 mm',
      '20 mm + 50 mm = 70 mm',
      '70 mm × 4,047 = 2,83,290 L',
    ]);
  });

  it("show a custom formula's result instead of the default arithmetic", () => {
    const rules = [buildRule('irrigation', {}, { quantityFormula: 'areaM2 * 10' })];
    expect(listEquations({ vwcPct: 18, rules }).at(-1)).toBe('10 mm × 4,047 = 40,470 L');
  });
});

describe('short texts', () => {
  it.each([
    [0, '0 मिनट'],
    [61, '1 घंटा 1 मिनट'],
    [120, '2 घंटे'],
  ])('words %i minutes as "%s"', (minutes, expected) => {
    expect(formatMinutes('hi', minutes)).toBe(expected);
  });

  it('names the farm and the crop in a notification', () => {
    const names = { farmName: 'Wadi farm', plotName: null };
    expect(formatAlertNotification(raiseAlert('irrigation', { vwcPct: 18 }), names, 'en')).toEqual({
      title: 'Give 2,06,397 litres of water',
      body: 'Wadi farm · Cotton · Soil moisture only 18%',
    });
  });

  it("shortens an expert's long reply", () => {
    expect(formatExpertReplyNotification('word '.repeat(100), 'en').body).toMatch(/^.{100,139}…$/);
  });

  it.each(Object.keys(SCRIPTS))(
    'fits the %s sign-in code in one 70-character SMS segment',
    (language) => {
      expect(formatSignInSms(language, '123456')).toMatch(/^123456.{1,64}$/);
    },
  );
});
