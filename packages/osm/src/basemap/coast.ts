import { fromGeojsonVt } from "@maplibre/vt-pbf";
import type { BasemapLayer, TileAddress } from "@ski/shared/basemap";
import type { Feature, MultiPolygon, Polygon, Position } from "geojson";
import GeoJSONVT, { type LegacyFeature, type Options } from "geojson-vt";

const EXTENT = 4096;

export type TileLayers = Partial<Record<BasemapLayer, { features: LegacyFeature[] }>>;

export const encodeTile = (layers: TileLayers): Uint8Array =>
  fromGeojsonVt(layers, { version: 2, extent: EXTENT });

export const polygonsOf = (geometry: Polygon | MultiPolygon): Position[][][] =>
  geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates;

export function tileCutter(features: Feature[], options: Options) {
  const index = new GeoJSONVT(
    { type: "FeatureCollection", features },
    { extent: EXTENT, indexMaxZoom: 0, ...options },
  );
  return ({ z, x, y }: TileAddress) => index.getTile(z, x, y)?.features ?? [];
}

const [LOW, HIGH] = [-64, EXTENT + 64];
// prettier-ignore
const WHOLE_TILE: [number, number][] = [[LOW, LOW], [HIGH, LOW], [HIGH, HIGH], [LOW, HIGH], [LOW, LOW]];

/** Land is painted over a tile of sea, so no polygon has to be subtracted from another. */
export const coastLayers = (land: LegacyFeature[]): TileLayers => ({
  sea: { features: [{ type: 3, tags: {}, geometry: [WHOLE_TILE] }] },
  land: { features: land },
});
