// Two facilities, a groomer of the first and a skier, for tests of reports and grooming.
import { loadCatalogue } from "../../src/services/catalogue/load";
import { newId, startApi } from "./api";
import { catalogueOf, facilityOf, trailOf } from "./catalogue";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

export async function openFacilities() {
  const api = await startApi();
  const facilities = [facilityOf("home"), facilityOf("away", { eastM: 9000 })];
  const trails = [
    trailOf("red", "home"),
    trailOf("blue", "home"),
    trailOf("asphalt", "home", { kind: "rollerski" }),
    trailOf("far", "away", { eastM: 9000 }),
  ];
  await loadCatalogue(api.db, catalogueOf("sample", facilities, trails));
  const [skier, groomer] = [await api.signUp("skier", "Siri"), await api.signUp("groomer")];
  await api.admin("grant-groomer", "groomer", "home");
  const ago = (ms) => new Date(api.now().getTime() - ms).toISOString();

  return {
    api,
    skier,
    groomer,
    ago,
    report: (call, fields) =>
      call("addReport", {
        body: {
          id: newId(),
          trailId: "red",
          mode: "ski",
          rating: "good",
          createdAt: ago(0),
          ...fields,
        },
      }),
    groom: (call, fields) =>
      call("logGrooming", {
        body: {
          ...{ id: newId(), facilityId: "home", trailIds: ["red", "blue"] },
          ...{ technique: "skate", groomedAt: ago(0), ...fields },
        },
      }),
  };
}
