import type { Feature } from '../../common/feature';

export const contentFeature: Feature = {};
