import type { Polyline } from './appFormat';

/** The length of `MAP_COLORS.states` in the app. */
const COLOR_COUNT = 6;
/** States with vertices this close, in map units, share a border. */
const BORDER_TOLERANCE = 20;

/** Puts each state's rings into the first group that holds none of its neighbours. */
export function groupStatesByColor(states: Polyline[][]): Polyline[][] {
  const groups = Array.from({ length: COLOR_COUNT }, (): Polyline[] => []);
  for (const rings of states) {
    const group = groups.find((groupRings) => !areAdjacent(rings, groupRings));
    if (!group) throw new RangeError(`The states need more than ${COLOR_COUNT} colours`);
    group.push(...rings);
  }
  return groups;
}

function areAdjacent(firstRings: Polyline[], secondRings: Polyline[]): boolean {
  const secondVertices = secondRings.flat();
  return firstRings
    .flat()
    .some(([x, y]) =>
      secondVertices.some(
        ([otherX, otherY]) => Math.hypot(x - otherX, y - otherY) < BORDER_TOLERANCE,
      ),
    );
}
