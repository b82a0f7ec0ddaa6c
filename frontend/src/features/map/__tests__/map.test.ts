import { formatDistrict, searchDistricts } from '../data/districtSearch';
import { loadOverview, loadPlaces } from '../data/mapFiles';
import { findNearestPlace, localizePlaceName } from '../data/places';
import {
  areOverlapping,
  getVisibleBounds,
  MAX_ZOOM,
  moveCamera,
  zoomCamera,
} from '../geometry/camera';
import { layOutLabels } from '../geometry/labelLayout';
import { measureDistanceKm, projectCoordinates, unprojectPoint } from '../geometry/projection';
import districtList from '../../../../assets/map/districts.json';
import { serveMapFiles } from './mapAssets';

jest.mock('../../../../assets/map', () => jest.requireActual('./mapAssets'));

const SINNAR = { lat: 19.84505, lon: 73.99866 };
const VIEW_SIZE = { width: 360, height: 560 };

async function findPlaceNear(location) {
  const camera = { ...projectCoordinates(location), zoom: 9 };
  return findNearestPlace(await loadPlaces(getVisibleBounds(camera, VIEW_SIZE)), camera)?.place;
}

beforeEach(serveMapFiles);

describe('projection', () => {
  it('returns the coordinates that it was given', () => {
    expect(unprojectPoint(projectCoordinates(SINNAR))).toEqual(SINNAR);
  });

  it('measures a degree of latitude as 111 km', () => {
    const [south, north] = [20, 20.1].map((lat) => projectCoordinates({ lat, lon: 74 }));
    expect(measureDistanceKm(south, north) * 10).toBeCloseTo(111, 0);
  });
});

describe('camera', () => {
  const camera = { ...projectCoordinates(SINNAR), zoom: 9 };

  it('stops just west of India', () => {
    expect(unprojectPoint(moveCamera(camera, { x: -1e6, y: 0 })).lon).toBeCloseTo(65, 0);
  });

  it('stops at the maximum zoom', () => {
    expect(zoomCamera(camera, 10).zoom).toBe(MAX_ZOOM);
  });
});

describe('places', () => {
  it.each([
    ['en', 'Sinnar'],
    ['mr', 'सिन्नर'],
    ['te', 'Sinnar'],
  ])('names the nearest town for a reader of %s as %s', async (language, expectedName) => {
    const place = await findPlaceNear({ lat: 19.86, lon: 74 });
    expect(localizePlaceName(place, language)).toBe(expectedName);
  });

  it('finds none in the open sea', async () => {
    expect(await findPlaceNear({ lat: 17, lon: 69 })).toBeUndefined();
  });

  it.each([8, 9, 11])('labels the dense Ganges plain at zoom %i without overlaps', async (zoom) => {
    const camera = { ...projectCoordinates({ lat: 25.6, lon: 85.1 }), zoom };
    const places = await loadPlaces(getVisibleBounds(camera, VIEW_SIZE));
    const boxes = layOutLabels(places, camera, VIEW_SIZE, 'hi').map(({ bounds }) => bounds);
    expect(boxes.length).toBeGreaterThan(5);
    expect(
      boxes.filter((box) => boxes.some((other) => other !== box && areOverlapping(box, other))),
    ).toEqual([]);
  });

  it('reads a file again after a failure', async () => {
    fetch.mockRejectedValueOnce(new Error('No space left on device'));
    await expect(loadOverview()).rejects.toThrow('No space');
    expect((await loadOverview()).cities).toContainEqual(
      expect.objectContaining({ name: 'Nashik' }),
    );
  });
});

describe('district search', () => {
  it.each([
    [' NASH', 'Nashik'],
    ['नाशि', 'Nashik'],
    ['नासिक', 'Nashik'],
    ['નાસિક', 'Nashik'],
    ['जि. नाशिक', 'Nashik'],
    ['રાજ', 'Rajkot'],
    ['గుంటూ', 'Guntur'],
    ['ಧಾರವಾಡ', 'Dharwad'],
    ['गाजीपुर', 'Ghazipur'],
    ['Gulbarga', 'Kalaburagi'],
    ['Aurangabad, Maharashtra', 'Chhatrapati Sambhajinagar'],
  ])('reads "%s" as %s', (text, expectedName) => {
    expect(searchDistricts(text)[0].name).toBe(expectedName);
  });

  it.each(['', '?!', 'Atlantis'])('finds nothing for "%s"', (text) => {
    expect(searchDistricts(text)).toEqual([]);
  });

  it.each(['en', 'hi', 'te', 'gu', 'kn'])(
    'finds each district again by the text that is saved in %s',
    (language) => {
      const districts = districtList.flatMap((state) =>
        state.districts.map(({ name }) => searchDistricts(`${name}, ${state.name}`)[0]),
      );
      expect(
        districts.filter(
          (district) => searchDistricts(formatDistrict(district, language))[0] !== district,
        ),
      ).toEqual([]);
    },
  );
});
