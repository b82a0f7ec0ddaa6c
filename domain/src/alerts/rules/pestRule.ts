import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { findStage } from '../../crops';
import { countDaysBetween, getIndiaDayStart } from '../../dates';
import { findInfectionRisk, hasWetRunSince } from '../../disease';
import type { PestThreat } from '../../schemas/calculationInputs';
import type { PestRule } from '../../schemas/rule';
import type { CleanedReading } from '../../stations';
import { isAlertAnswered } from '../alertState';
import { isQuietHour } from '../notificationPolicy';
import {
  hasCause,
  type AlertCandidate,
  type PlotConditions,
  type RuleContext,
  type RuleResult,
  type TrackedAlert,
} from '../types';

const FORECAST_REPEAT_DAYS = 5;
/** In descending order of priority. */
const EVIDENCE_SOURCES = ['sensor', 'forecast', 'calendar'];

interface PestFinding {
  key: string;
  rule: PestRule;
  evidence: PestThreat['evidence'];
}

export function applyPestRules(context: RuleContext): RuleResult {
  const findings = listFindings(context, (rule) => findEvidence(context, rule));
  const ongoingCauseKeys = findings.map(({ key }) => key);
  const dueFindings = findings.filter((finding) => isDue(context, finding));
  if (dueFindings.length === 0) return { candidate: null, ongoingCauseKeys };

  // The causes of today's alert are kept, so that a second disease is added to the first.
  const namedCauses = context.history.find(({ date }) => date === context.today)?.causes ?? [];
  const namedFindings = listFindings(
    context,
    (rule) => namedCauses.find(({ key }) => key === getCauseKey(rule))?.evidence ?? null,
  );
  const rankedFindings = sortBy([...namedFindings, ...dueFindings], ({ evidence }) =>
    EVIDENCE_SOURCES.indexOf(evidence.source),
  );
  return { candidate: buildCandidate(context, uniqBy(rankedFindings, 'key')), ongoingCauseKeys };
}

/**
 * Returns whether `alert` already names, from the sensors, every disease whose temperature range
 * holds one of `readings`. Further readings of a wet night then need no 24-hour history.
 */
export function coversReadings(
  alert: TrackedAlert,
  { plot, crop }: Pick<PlotConditions, 'plot' | 'crop'>,
  readings: CleanedReading[],
): boolean {
  if (alert.isResolved || alert.dataSource !== 'sensor') return false;
  const stage = findStage(crop, countDaysBetween(plot.sowingDate, alert.date));
  return crop.rules.every((rule) => {
    if (rule.type !== 'pest' || rule.stageKey !== stage?.key) return true;
    if (rule.condition.trigger !== 'leaf_wetness') return true;
    const { minTempC, maxTempC } = rule.condition;
    const isOutOfRange = readings.every(
      ({ airTempC }) => airTempC !== null && (airTempC < minTempC || airTempC > maxTempC),
    );
    return isOutOfRange || hasSensorCause(alert, getCauseKey(rule));
  });
}

function hasSensorCause({ causes }: TrackedAlert, causeKey: string): boolean {
  return causes.some(({ key, evidence }) => key === causeKey && evidence?.source === 'sensor');
}

/** A disease is one cause across stages; an insect is a new cause in each stage that it attacks. */
function getCauseKey({ cropId, stageKey, condition }: PestRule): string {
  const pestKey = `${cropId}:${condition.pestKey}`;
  return condition.trigger === 'stage_start' ? `${pestKey}:${stageKey}` : pestKey;
}

function listFindings(
  { conditions, snapshot }: RuleContext,
  getEvidence: (rule: PestRule) => PestFinding['evidence'] | null,
): PestFinding[] {
  const findings: PestFinding[] = [];
  for (const rule of conditions.crop.rules) {
    if (rule.type !== 'pest' || rule.stageKey !== snapshot.stageKey) continue;
    const evidence = getEvidence(rule);
    if (evidence) findings.push({ key: getCauseKey(rule), rule, evidence });
  }
  return findings;
}

function findEvidence(
  { conditions, isStageStart, now }: RuleContext,
  { condition }: PestRule,
): PestFinding['evidence'] | null {
  if (condition.trigger === 'stage_start') return isStageStart ? { source: 'calendar' } : null;
  return findInfectionRisk(
    condition,
    conditions.canopyReadings,
    conditions.forecast?.last24Hours ?? [],
    now,
  );
}

function isDue(context: RuleContext, { key, rule, evidence }: PestFinding): boolean {
  const { history, today, now } = context;
  const earlierAlerts = history.filter((alert) => alert.date < today && hasCause(alert, key));
  const previousAlert = maxBy(earlierAlerts, 'date');
  if (previousAlert === undefined) return true;

  const ageDays = countDaysBetween(previousAlert.date, today);
  switch (evidence.source) {
    case 'sensor':
      // Yesterday's wet run stays in the 24-hour window after midnight.
      return ageDays > 1 || !isAlertAnswered(previousAlert) || hasWetRunToday(context, rule);
    case 'forecast':
      // A repeat opened at night could resolve before its notification, and still block the next.
      return ageDays >= FORECAST_REPEAT_DAYS && !isQuietHour(now);
    case 'calendar':
      return false;
  }
}

function hasWetRunToday({ conditions, today }: RuleContext, { condition }: PestRule): boolean {
  return (
    condition.trigger === 'leaf_wetness' &&
    hasWetRunSince(condition, conditions.canopyReadings, getIndiaDayStart(today))
  );
}

function buildCandidate({ snapshot, today }: RuleContext, findings: PestFinding[]): AlertCandidate {
  const dataSource = findings[0]?.evidence.source ?? 'calendar';
  const threats = findings.map(({ rule: { condition, actionText }, evidence }) => ({
    pestKey: condition.pestKey,
    names: condition.names,
    symptoms: condition.symptoms,
    actionText,
    evidence,
  }));
  return {
    date: today,
    severity: dataSource === 'calendar' ? 'info' : 'warn',
    dataSource,
    calculationInputs: { kind: 'pest', ...snapshot, threats },
    quantity: null,
    unit: null,
    causes: findings.map(({ key, evidence }) => ({ key, evidence })),
    fingerprint: findings
      .map(({ key, evidence }) => `${key}=${evidence.source}`)
      .sort()
      .join(),
  };
}
