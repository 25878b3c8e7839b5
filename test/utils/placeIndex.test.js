import { buildPlaceIndex, findPlaces } from '../../utils/placeIndex';
import { loadCities, toGpsOrigin, toHospitalPlace, toOrigin } from '../../utils/places';

const HOSPITALS = [
  ['Albany Medical Center - South Clinical Campus', 'Albany', 'NY'],
  ['Albany Medical Center Hospital', 'Albany', 'NY'],
  ['Alder Creek Hospital', 'Alder Creek', 'NY'],
  ['A.O. Fox Memorial Hospital', 'Oneonta', 'NY'],
  ['Chicago Behavioral Hospital', 'Des Plaines', 'IL'],
  ['Johns Hopkins Bayview Medical Center', 'Baltimore', 'MD'],
  ['Maine Medical Center', 'Portland', 'ME'],
  ["Saint Luke's North Hospital", 'Kansas City', 'MO'],
  ["Saint Luke's Hospital of Kansas City", 'Kansas City', 'MO'],
  ['Stratton Department of Veterans Affairs Medical Center', 'Albany', 'NY'],
  ['The Johns Hopkins Hospital', 'Baltimore', 'MD'],
  ['University of Michigan Health System', 'Ann Arbor', 'MI'],
].map(([name, city, state], index) => toHospitalPlace({ id: `hospital-${index}`, name, city, state }));

describe('findPlaces', () => {
  let placeIndex;
  const findNames = (typedText) => findPlaces(placeIndex, typedText).map((place) => toOrigin(place).name);

  beforeAll(async () => {
    placeIndex = await buildPlaceIndex([...HOSPITALS, ...loadCities()]);
  });

  it.each([
    ['Scobie, MT', 'Scobey, MT'],
    ['scobie montana', 'Scobey, MT'],
    ['portland maine', 'Portland, ME'],
    ['charleston west virginia', 'Charleston, WV'],
    ['albequerque', 'Albuquerque, NM'],
    ['chic', 'Chicago, IL'],
    ['NYC', 'New York City, NY'],
    ['mayaguez', 'Mayagüez, PR'],
    ['st lukes kansas city', "Saint Luke's Hospital of Kansas City"],
    ['St. Luke’s North', "Saint Luke's North Hospital"],
    ['alder', 'Alder Creek Hospital'],
    ['ao fox', 'A.O. Fox Memorial Hospital'],
    ['albany medical ctr', 'Albany Medical Center Hospital'],
    ['john hopkins', 'The Johns Hopkins Hospital'],
    ['univ of michigan', 'University of Michigan Health System'],
    ['va albany', 'Stratton Department of Veterans Affairs Medical Center'],
  ])('answers "%s" with %s first', (typedText, expectedName) => {
    expect(findNames(typedText)[0]).toBe(expectedName);
  });

  it('offers no other city for a misspelled city with its state', () => {
    expect(findNames('Scobie, MT')).toEqual(['Scobey, MT']);
  });

  it('offers several cities named Springfield, most populous first', () => {
    expect(findNames('Springfield').slice(0, 3)).toEqual(['Springfield, MO', 'Springfield, MA', 'Springfield, IL']);
  });

  it.each(['', 'a', ' ,. ', 'qqqxxxzzz'])('offers nothing for "%s"', (typedText) => {
    expect(findNames(typedText)).toEqual([]);
  });
});

describe('toGpsOrigin', () => {
  it.each([
    [{ lat: 48.79, lng: -105.42 }, 'GPS near Scobey, MT'],
    [{ lat: 0, lng: 0 }, 'GPS location'],
  ])('names %j "%s"', (position, expectedName) => {
    expect(toGpsOrigin(position)).toMatchObject({ ...position, name: expectedName });
  });
});
