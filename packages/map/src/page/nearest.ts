import { distance, type Coordinate } from "ol/coordinate";
import { buffer, boundingExtent } from "ol/extent";
import type VectorSource from "ol/source/Vector";

export interface Hit {
  id: string;
  distance: number;
}

export function hitsWithin(source: VectorSource, at: Coordinate, reach: number): Hit[] {
  return source
    .getFeaturesInExtent(buffer(boundingExtent([at]), reach))
    .map((feature) => ({
      id: String(feature.getId()),
      distance: distance(at, feature.getGeometry()!.getClosestPoint(at)),
    }))
    .filter((hit) => hit.distance <= reach);
}

export const nearestFirst = (hits: Hit[]): Hit[] => hits.sort((a, b) => a.distance - b.distance);
