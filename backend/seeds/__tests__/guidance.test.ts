import { LANGUAGES } from '@ritumitra/domain';
import keyBy from 'lodash/keyBy.js';
import uniq from 'lodash/uniq.js';
import { describe, expect, it } from 'vitest';
import { SEED_CROPS, SEED_GUIDANCE } from '..';

const GUIDANCE_BY_ID = keyBy(SEED_GUIDANCE, 'id');

describe('SEED_GUIDANCE', () => {
  it('has unique ids', () => {
    const ids = SEED_GUIDANCE.map((guidance) => guidance.id);

    expect(ids).toEqual(uniq(ids));
  });

  it.each(SEED_CROPS)(
    "resolves each template of $id to an item with that template's titles",
    ({ templates }) => {
      const items = templates.map((template) => GUIDANCE_BY_ID[template.guidanceId]);

      expect(items).toMatchObject(templates.map(({ titles }) => ({ titles })));
    },
  );

  it('lists exactly the crops that schedule a shared task', () => {
    expect(GUIDANCE_BY_ID['scout-fruit_borer'].cropIds).toEqual(['tomato', 'chilli']);
  });

  it("repeats a pest alert's symptoms and action text in its scouting guidance", () => {
    const rule = SEED_CROPS.flatMap((crop) => crop.rules).find(
      ({ id }) => id === 'cotton-flowering-pink_bollworm',
    );

    expect(GUIDANCE_BY_ID['scout-pink_bollworm'].bodies.mr).toContain(
      `${rule.condition.symptoms.mr}\n\n${rule.actionText.mr}`,
    );
  });

  it.each(LANGUAGES)('has 3 or 4 steps in each %s body', (language) => {
    const invalidItems = SEED_GUIDANCE.filter(
      ({ bodies }) => ![3, 4].includes(bodies[language].split('\n\n').length),
    );

    expect(invalidItems).toEqual([]);
  });
});
