import { counted, translated } from "./language";

export const sessions = translated({
  en: {
    elapsedTime: "Elapsed time",
    ascent: "Ascent",
    splits: "Splits",
    split: (km: string, pace: string) => `Kilometre ${km}, ${pace} per kilometre`,
    trails: "Trails",
    covered: (percent: number) => `${percent}%`,
    alsoTouched: (count: number) => `Also touched ${counted(count, "trail", "trails")}`,
  },
  sv: {
    elapsedTime: "Total tid",
    ascent: "Stigning",
    splits: "Kilometertider",
    split: (km, pace) => `Kilometer ${km}, ${pace} per kilometer`,
    trails: "Spår",
    covered: (percent) => `${percent} %`,
    alsoTouched: (count) => `Även på ${count} spår`,
  },
});
