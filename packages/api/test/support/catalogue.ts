// Small catalogues for tests. Positions are given as metres east of one spot in Falun.
export const at = (eastM) => [Number((15.6 + eastM / 54_600).toFixed(6)), 60.6];
const point = (eastM) => ({ type: "Point", coordinates: at(eastM) });

export const facilityOf = (id, { eastM = 0, ...fields } = {}) => ({
  id,
  name: id,
  town: "Falun",
  county: "Dalarnas län",
  center: point(eastM),
  parking: [],
  ...fields,
});

export const trailOf = (id, facilityId, { eastM = 0, ...fields } = {}) => ({
  id,
  osmId: id,
  name: id,
  facilityId,
  kind: "ski",
  lengthM: 500,
  difficulty: "unknown",
  geometry: { type: "LineString", coordinates: [at(eastM), at(eastM + 500)] },
  location: point(eastM),
  elevationProfile: [],
  crossings: [],
  widthM: null,
  litTrackOnly: false,
  ...fields,
});

export const catalogueOf = (source, facilities, trails, towns = []) => ({
  format: 1,
  source,
  facilities,
  trails,
  towns,
});
