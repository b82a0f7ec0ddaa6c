import { createSelector } from '@reduxjs/toolkit';
import uniq from 'lodash/uniq';
import { selectPlots } from '../../../store';

/** The crops of all the user's plots, sorted so that they make a stable cache key. */
export const selectOwnCropIds = createSelector(selectPlots, (plots) =>
  uniq(plots.map((plot) => plot.cropId)).sort(),
);
