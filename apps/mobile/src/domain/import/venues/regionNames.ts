import { getPlaceKey } from './placeKey';

export interface Region {
  countryCode: string;
  /** `getPlaceKey` of the region's GeoNames name. */
  nameKey: string;
  abbreviation: string;
}

/** The countries whose addresses abbreviate the region. */
const REGION_LISTS = {
  US: `AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California, CO Colorado, CT Connecticut, DE Delaware,
    DC District of Columbia, FL Florida, FLA Florida, GA Georgia, HI Hawaii, ID Idaho, IL Illinois, IN Indiana,
    IA Iowa, KS Kansas, KY Kentucky, LA Louisiana, ME Maine, MD Maryland, MA Massachusetts, MI Michigan,
    MN Minnesota, MS Mississippi, MO Missouri, MT Montana, NE Nebraska, NV Nevada, NH New Hampshire,
    NJ New Jersey, NM New Mexico, NY New York, NC North Carolina, ND North Dakota, OH Ohio, OK Oklahoma,
    OR Oregon, PA Pennsylvania, RI Rhode Island, SC South Carolina, SD South Dakota, TN Tennessee, TX Texas,
    UT Utah, VT Vermont, VA Virginia, WA Washington, WV West Virginia, WI Wisconsin, WY Wyoming`,
  CA: `AB Alberta, BC British Columbia, MB Manitoba, NB New Brunswick, NL Newfoundland and Labrador,
    NS Nova Scotia, NT Northwest Territories, NU Nunavut, ON Ontario, PE Prince Edward Island, QC Quebec,
    SK Saskatchewan, YT Yukon`,
  AU: `ACT Australian Capital Territory, NSW New South Wales, NT Northern Territory, QLD Queensland,
    SA South Australia, TAS Tasmania, VIC Victoria, WA Western Australia`,
};
const MIN_PREFIX_LENGTH = 3;
const MAX_PREFIX_LENGTH = 5;

const REGIONS: Region[] = Object.entries(REGION_LISTS).flatMap(([countryCode, list]) =>
  list.split(/,\s+/).map((entry) => {
    const [abbreviation = '', ...nameWords] = entry.split(' ');
    return {
      countryCode,
      abbreviation: abbreviation.toLowerCase(),
      nameKey: getPlaceKey(nameWords.join(' ')),
    };
  }),
);

/** Matches a name, a postal abbreviation, or a shortened name such as "Mass". */
export function findRegions(placeKey: string): Region[] {
  const canBePrefix = placeKey.length >= MIN_PREFIX_LENGTH && placeKey.length <= MAX_PREFIX_LENGTH;
  return REGIONS.filter(
    ({ abbreviation, nameKey }) =>
      abbreviation === placeKey || nameKey === placeKey || (canBePrefix && nameKey.startsWith(placeKey)),
  );
}

export function hasRegionList(countryCode: string): boolean {
  return countryCode in REGION_LISTS;
}
