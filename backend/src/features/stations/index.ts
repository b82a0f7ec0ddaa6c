import type { Feature } from '../../common/feature';

export const stationsFeature: Feature = {};
