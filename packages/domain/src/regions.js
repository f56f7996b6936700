import table from '../data/regions.json' with { type: 'json' };

/** Stands in for a region when the work is done remotely. It has no parent and no children. */
export const ONLINE = 'online';

/** `{code, parentCode, name, nameEn}`, provinces first within each branch. */
export const REGIONS = table;

const byCode = new Map(REGIONS.map((region) => [region.code, region]));
const childrenByCode = new Map();
for (const region of REGIONS) {
  childrenByCode.set(region.parentCode, [...(childrenByCode.get(region.parentCode) ?? []), region]);
}

// As pickers in Korea list them: the capital area, the other large cities, then the provinces.
const PROVINCE_ORDER = '11 41 28 26 27 30 31 36 51 43 44 52 12 47 48 50'.split(' ');
childrenByCode
  .get(null)
  .sort((a, b) => PROVINCE_ORDER.indexOf(a.code) - PROVINCE_ORDER.indexOf(b.code));

export const findRegion = (code) => byCode.get(code);

/** The regions directly under `code`; the provinces for `null`. */
export const childRegions = (code) => childrenByCode.get(code) ?? [];

export const isLeafRegion = (code) => byCode.has(code) && !childrenByCode.has(code);

/** The codes from the province down to `code`. A code's prefix does not give its parent. */
export function regionPath(code) {
  const parentCode = byCode.get(code)?.parentCode;
  return parentCode ? [...regionPath(parentCode), code] : [code];
}

/** Whether `code` is one of `areas`, or lies under one. */
export const isWithinRegions = (code, areas) => regionPath(code).some((at) => areas.includes(at));

/** Drops repeats, and regions whose parent is chosen too. */
export const absorbChildRegions = (codes) =>
  [...new Set(codes)].filter((code) => !isWithinRegions(byCode.get(code)?.parentCode, codes));

function shortProvinceName(name) {
  const northOrSouth = /^(.).([남북])도$/.exec(name);
  return northOrSouth
    ? northOrSouth[1] + northOrSouth[2]
    : name.replace(/(통합특별시|특별자치[시도]|특별시|광역시|도)$/, '');
}

/** One region's own name as people say it: 서울, 경남, 분당구. */
export function regionName(code, language) {
  if (code === ONLINE) return language === 'ko' ? '온라인' : 'Online';
  const region = byCode.get(code);
  if (!region) return code;
  if (language !== 'ko') return region.nameEn;
  return region.parentCode ? region.name : shortProvinceName(region.name);
}

/** A region's own name, or its whole label where others share that name: 분당구, but 부산 중구. */
export function distinctRegionName(code, language) {
  const name = byCode.get(code)?.name;
  const isShared = REGIONS.some((region) => region.name === name && region.code !== code);
  return (isShared ? regionLabel : regionName)(code, language);
}

/** "경기 성남시 분당구", or "Bundang-gu, Seongnam-si, Gyeonggi". */
export function regionLabel(code, language) {
  const names = regionPath(code).map((at) => regionName(at, language));
  return language === 'ko' ? names.join(' ') : names.reverse().join(', ');
}
