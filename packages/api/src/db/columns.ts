import type { LineGeometry, Point } from "@ski/shared";
import { sql, type SQL } from "drizzle-orm";
import { customType, timestamp, type PgColumn } from "drizzle-orm/pg-core";

/** Milliseconds, like a `Date`, so that a time used as a cursor comes back exactly. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });

const geometry = <Shape>(type: string) =>
  customType<{ data: Shape }>({
    dataType: () => `geometry(${type},4326)`,
    toDriver: (shape) => sql`ST_GeomFromGeoJSON(${JSON.stringify(shape)}::text)`,
  });

/** Written as GeoJSON. Select these through `asGeoJson`: a bare column comes back as hex. */
export const pointColumn = geometry<Point>("Point");
export const lineColumn = geometry<LineGeometry>("Geometry");

export function asGeoJson<Column extends PgColumn>(
  column: Column,
): SQL<Column["_"]["data"] | (Column["_"]["notNull"] extends true ? never : null)> {
  return sql`ST_AsGeoJSON(${column})::json`;
}
