import { cropSchema, findStage } from '@ritumitra/domain';
import { describe, expect, it } from 'vitest';
import { SEED_CROPS } from '..';

const listCropIds = (predicate) => SEED_CROPS.filter(predicate).map((crop) => crop.id);

describe('SEED_CROPS', () => {
  it('lists the 12 crops in picker order', () => {
    expect(SEED_CROPS.map((crop) => crop.id)).toEqual([
      'cotton',
      'soybean',
      'wheat',
      'rice',
      'maize',
      'chickpea',
      'pigeon_pea',
      'groundnut',
      'onion',
      'tomato',
      'chilli',
      'sugarcane',
    ]);
  });

  it('keeps cotton in its first stage on day 10', () => {
    const cotton = SEED_CROPS.find((crop) => crop.id === 'cotton');

    expect(findStage(cotton, 10)).toBe(cotton.stages[0]);
  });

  it('marks only rice as ponded', () => {
    expect(listCropIds((crop) => crop.waterUse.isPonded)).toEqual(['rice']);
  });

  it('omits the dry-off only for tomato and chilli', () => {
    expect(listCropIds((crop) => crop.waterUse.dryOffDays === 0)).toEqual(['tomato', 'chilli']);
  });

  it('marks the crops raised in a nursery as transplanted', () => {
    expect(listCropIds((crop) => crop.isTransplanted)).toEqual([
      'rice',
      'onion',
      'tomato',
      'chilli',
    ]);
  });

  it('marks the crops that are picked repeatedly', () => {
    expect(listCropIds((crop) => crop.hasRepeatedHarvests)).toEqual(['cotton', 'tomato', 'chilli']);
  });
});

describe.each(SEED_CROPS)('crop $id', ({ templates, rules, ...crop }) => {
  it('matches the crop schema with no extra field', () => {
    expect(cropSchema.parse(crop)).toEqual(crop);
  });

  it('has 4 or 5 stages', () => {
    expect(crop.stages.length).toBeOneOf([4, 5]);
  });

  it('has unique stage keys', () => {
    const stageKeys = crop.stages.map((stage) => stage.key);

    expect(stageKeys).toEqual([...new Set(stageKeys)]);
  });

  it('has contiguous stages from day 0', () => {
    const expectedStartDays = [0, ...crop.stages.slice(0, -1).map((stage) => stage.endDay + 1)];

    expect(crop.stages.map((stage) => stage.startDay)).toEqual(expectedStartDays);
  });

  it('ends each stage after its start', () => {
    expect(crop.stages.filter((stage) => stage.endDay <= stage.startDay)).toEqual([]);
  });
});
