import type { CatalogCrop } from '@ritumitra/domain';
import { buildCrop, buildGuidance } from './buildCatalog';
import { CHICKPEA } from './crops/chickpea';
import { CHILLI } from './crops/chilli';
import { COTTON } from './crops/cotton';
import { GROUNDNUT } from './crops/groundnut';
import { MAIZE } from './crops/maize';
import { ONION } from './crops/onion';
import { PIGEON_PEA } from './crops/pigeonPea';
import { RICE } from './crops/rice';
import { SOYBEAN } from './crops/soybean';
import { SUGARCANE } from './crops/sugarcane';
import { TOMATO } from './crops/tomato';
import { WHEAT } from './crops/wheat';
import type { GuidanceSeed } from './definitions';

export type { GuidanceSeed };

/** In the order that the crop picker shows. */
const CROP_DEFINITIONS = [
  COTTON,
  SOYBEAN,
  WHEAT,
  RICE,
  MAIZE,
  CHICKPEA,
  PIGEON_PEA,
  GROUNDNUT,
  ONION,
  TOMATO,
  CHILLI,
  SUGARCANE,
];

export const SEED_CROPS: CatalogCrop[] = CROP_DEFINITIONS.map(buildCrop);
export const SEED_GUIDANCE: GuidanceSeed[] = buildGuidance(CROP_DEFINITIONS);
