import { createCountyReplies } from "../services/catalogue/county-replies";
import { getTrail, listCounties } from "../services/catalogue/read";
import { createSearch } from "../services/catalogue/search";
import type { Bind } from "./bind";

export function catalogueRoutes(bind: Bind): void {
  const countyReply = createCountyReplies();
  const search = createSearch();

  bind("listCounties", listCounties);
  bind("listTrails", (visitor, { query }) => countyReply(visitor, query.county, query.kind));
  bind("getTrail", (visitor, { params }) => getTrail(visitor, params.id));
  bind("searchFacilities", (visitor, { query }) => search(visitor, query.q));
}
