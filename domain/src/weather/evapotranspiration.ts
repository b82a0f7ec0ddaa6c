import clamp from 'lodash/clamp.js';

// Equation numbers refer to FAO Irrigation and Drainage Paper 56 (Allen et al., 1998).

export interface EvapotranspirationInput {
  latitudeDeg: number;
  elevationM: number;
  dayOfYear: number;
  minTempC: number;
  maxTempC: number;
  minRhPct: number;
  maxRhPct: number;
  /** The day's mean, at 10 m. */
  windKmh: number;
}

const SOLAR_CONSTANT_MJ_M2_MIN = 0.082;
const STEFAN_BOLTZMANN_MJ_M2_DAY = 4.903e-9;
const GRASS_ALBEDO = 0.23;
const INLAND_RADIATION_COEFFICIENT = 0.16;
const WIND_HEIGHT_M = 10;

/** Returns Penman-Monteith ET0 in mm per day (Eq. 6), with radiation from the temperature range. */
export function calculateReferenceEvapotranspiration(input: EvapotranspirationInput): number {
  const meanTempC = (input.minTempC + input.maxTempC) / 2;
  const pressureKpa = 101.3 * ((293 - 0.0065 * input.elevationM) / 293) ** 5.26; // Eq. 7
  const psychrometricConstant = 0.000665 * pressureKpa; // Eq. 8
  const slope = (4098 * calculateSaturationKpa(meanTempC)) / (meanTempC + 237.3) ** 2; // Eq. 13
  const windAt2mMps = ((input.windKmh / 3.6) * 4.87) / Math.log(67.8 * WIND_HEIGHT_M - 5.42); // Eq. 47

  const minSaturationKpa = calculateSaturationKpa(input.minTempC);
  const maxSaturationKpa = calculateSaturationKpa(input.maxTempC);
  const vapourKpa = (minSaturationKpa * input.maxRhPct + maxSaturationKpa * input.minRhPct) / 200; // Eq. 17
  const vapourDeficitKpa = (minSaturationKpa + maxSaturationKpa) / 2 - vapourKpa;

  const radiationTerm = 0.408 * slope * calculateNetRadiation(input, vapourKpa);
  const windTerm =
    ((psychrometricConstant * 900) / (meanTempC + 273)) * windAt2mMps * vapourDeficitKpa;
  const denominator = slope + psychrometricConstant * (1 + 0.34 * windAt2mMps);
  return Math.max(0, (radiationTerm + windTerm) / denominator);
}

/** Eq. 11. */
function calculateSaturationKpa(tempC: number): number {
  return 0.6108 * Math.exp((17.27 * tempC) / (tempC + 237.3));
}

/** Returns MJ per square metre per day (Eq. 37-40 and 50). */
function calculateNetRadiation(input: EvapotranspirationInput, vapourKpa: number): number {
  const clearSkyFraction = 0.75 + 2e-5 * input.elevationM;
  const solarFraction = Math.min(
    INLAND_RADIATION_COEFFICIENT * Math.sqrt(input.maxTempC - input.minTempC),
    clearSkyFraction,
  );
  const shortwave = (1 - GRASS_ALBEDO) * solarFraction * calculateExtraterrestrialRadiation(input);

  const meanKelvinPower = ((input.maxTempC + 273.16) ** 4 + (input.minTempC + 273.16) ** 4) / 2;
  const emissivity = 0.34 - 0.14 * Math.sqrt(vapourKpa);
  const cloudFactor = 1.35 * clamp(solarFraction / clearSkyFraction, 0.3, 1) - 0.35;
  return shortwave - STEFAN_BOLTZMANN_MJ_M2_DAY * meanKelvinPower * emissivity * cloudFactor;
}

/** Returns MJ per square metre per day (Eq. 21-25). */
function calculateExtraterrestrialRadiation(input: EvapotranspirationInput): number {
  const latitude = (input.latitudeDeg * Math.PI) / 180;
  const yearAngle = (2 * Math.PI * input.dayOfYear) / 365;
  const inverseDistance = 1 + 0.033 * Math.cos(yearAngle);
  const declination = 0.409 * Math.sin(yearAngle - 1.39);
  const sunsetAngle = Math.acos(clamp(-Math.tan(latitude) * Math.tan(declination), -1, 1));
  const exposure =
    sunsetAngle * Math.sin(latitude) * Math.sin(declination) +
    Math.cos(latitude) * Math.cos(declination) * Math.sin(sunsetAngle);
  return ((24 * 60) / Math.PI) * SOLAR_CONSTANT_MJ_M2_MIN * inverseDistance * exposure;
}
