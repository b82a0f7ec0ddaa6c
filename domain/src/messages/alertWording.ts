export interface AlertReason {
  /** Selects the line's icon. */
  topic:
    | 'soil'
    | 'rain'
    | 'watering'
    | 'probe'
    | 'pest'
    | 'stage'
    | 'nutrients'
    | 'heat'
    | 'cold'
    | 'wind';
  text: string;
}

/** One line of an alert's arithmetic, such as "Times root depth", "17% × 300 mm", "51 mm". */
export interface CalculationStep {
  label: string;
  expression: string;
  result: string;
}

export interface ThreatDescription {
  name: string;
  reason: string;
  symptoms: string;
  action: string;
}

export interface AlertWording {
  /** The first line of a list row and a notification: "Give 2,06,397 litres of water". */
  title: string;
  /** The detail screen's heading, above the quantity: "Water today". Defaults to `title`. */
  heading?: string;
  /** The second line of a list row: "Soil moisture only 18%". */
  summary: string;
  reasons: AlertReason[];
  actions: string[];
  /** Irrigation alerts only. */
  steps?: CalculationStep[];
  /** Pest alerts only: `reasons` and `actions`, arranged by disease or insect. */
  threats?: ThreatDescription[];
}
