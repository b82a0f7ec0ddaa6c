import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';
import { type District, type StateDistricts, unprojectPoint } from './appFormat';
import { DISTRICT_NAMES, LOCAL_STATE_NAMES, resolveName } from './names';
import { DISTRICT_REGIONS, type AdministrativeRegion, STATE_REGIONS } from './regions';
import type { Town } from './towns';

/** `towns` must be sorted largest first. */
export function buildDistrictList(towns: Town[]): StateDistricts[] {
  return sortBy(STATE_REGIONS, 'name').map((state) => {
    const isInState = (code: string) => code.startsWith(`${state.code}.`);
    const stateTowns = towns.filter((town) => isInState(town.districtCode));
    const districts = DISTRICT_REGIONS.filter((region) => isInState(region.code)).map((region) =>
      buildDistrict(region, state.name, stateTowns),
    );
    return {
      name: state.name,
      localName: LOCAL_STATE_NAMES.get(state.name),
      districts: sortBy(districts, 'name'),
    };
  });
}

function buildDistrict(
  region: AdministrativeRegion,
  stateName: string,
  stateTowns: Town[],
): District {
  const { name, localName, aliases } = resolveName(DISTRICT_NAMES, stateName, region.name);
  const districtTowns = stateTowns.filter((town) => town.districtCode === region.code);
  const mainTown =
    districtTowns.find((town) => town.name === name) ?? districtTowns[0] ?? stateTowns[0];
  if (!mainTown) throw new Error(`No town locates the district ${name} of ${stateName}`);

  const { lat, lon } = unprojectPoint(mainTown);
  return {
    name,
    localName,
    aliases: aliases.length > 0 ? aliases : undefined,
    lat: round(lat, 3),
    lon: round(lon, 3),
  };
}
