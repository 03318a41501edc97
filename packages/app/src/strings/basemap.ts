import { translated } from "./language";

export const basemap = translated({
  en: { label: "Map", credit: "© OpenStreetMap contributors" },
  sv: { label: "Karta", credit: "© OpenStreetMaps bidragsgivare" },
});
