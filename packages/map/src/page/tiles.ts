import { ancestorTile, TILE_ZOOMS, tileKey, type TileAddress } from "@ski/shared/basemap";
import { intersects } from "ol/extent";
import MVT from "ol/format/MVT";
import type RenderFeature from "ol/render/Feature";
import VectorTileSource from "ol/source/VectorTile";
import LRUCache from "ol/structs/LRUCache";
import { createXYZ } from "ol/tilegrid";
import TileState from "ol/TileState";
import type VectorTile from "ol/VectorTile";
import { PMTiles } from "pmtiles";
import { readBytes } from "./host";

const tileGrid = createXYZ({ tileSize: 512, maxZoom: TILE_ZOOMS.nearTrails });
const format = new MVT();
const decoded = new LRUCache<Promise<RenderFeature[] | null>>(64);

const openArchive = () =>
  new PMTiles({
    getKey: () => "basemap",
    getBytes: async (offset, length) => ({ data: await readBytes(offset, length) }),
  });
let archive = openArchive();

async function decode({ z, x, y }: TileAddress): Promise<RenderFeature[] | null> {
  const tile = await archive.getZxy(z, x, y);
  if (!tile) return null;
  const extent = tileGrid.getTileCoordExtent([z, x, y]);
  return format.readFeatures(tile.data, { extent, featureProjection: "EPSG:3857" });
}

function storedFeatures(address: TileAddress): Promise<RenderFeature[] | null> {
  const key = tileKey(address);
  if (!decoded.containsKey(key)) {
    decoded.set(key, decode(address));
    decoded.expireCache();
  }
  return decoded.get(key);
}

/**
 * The archive is deep only in places, so a missing tile is cut from its nearest ancestor. The
 * overview's rough coast would put skiers in the sea, so close up it is left out for plain ground.
 */
async function featuresOf(address: TileAddress): Promise<RenderFeature[]> {
  const shallowest = address.z >= TILE_ZOOMS.regional ? TILE_ZOOMS.regional : 0;
  const extent = tileGrid.getTileCoordExtent([address.z, address.x, address.y]);
  for (let z = address.z; z >= shallowest; z--) {
    const features = await storedFeatures(ancestorTile(address, z));
    if (features) return features.filter((feature) => intersects(extent, feature.getExtent()));
  }
  return [];
}

const RETRY_MS = 10_000;
let retry: ReturnType<typeof setTimeout> | undefined;

/** Each of the three caches remembers a failed read. */
function startAfresh(): void {
  archive = openArchive();
  decoded.clear();
  basemapSource.refresh();
}

async function load(tile: VectorTile<RenderFeature>): Promise<void> {
  const [z = 0, x = 0, y = 0] = tile.getTileCoord();
  try {
    tile.setFeatures(await featuresOf({ z, x, y }));
  } catch {
    // Trails still draw meanwhile.
    tile.setState(TileState.ERROR);
    clearTimeout(retry);
    retry = setTimeout(startAfresh, RETRY_MS);
  }
}

export const basemapSource = new VectorTileSource({
  format,
  tileGrid,
  wrapX: false,
  transition: 0,
  url: "{z}/{x}/{y}",
  tileLoadFunction: (tile) => void load(tile as VectorTile<RenderFeature>),
});
