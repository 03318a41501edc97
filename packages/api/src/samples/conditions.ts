import type { ReportBody, Technique } from "@ski/shared";
import type { Actor } from "../services/context";
import { logGrooming } from "../services/grooming";
import { addReport } from "../services/reports";
import { ROUTES, SAMPLE_FACILITY_ID, type SampleRoute } from "./catalogue";
import { sampleId } from "./dating";

type Author = "Astrid" | "Erik" | "Maja" | "Groomer";
type Observed = Pick<ReportBody, "rating" | "surface" | "snowDepthCm" | "glide" | "comment">;

const { short, ridge, long, asphalt } = ROUTES;

const REPORTS: [SampleRoute, by: Author, hoursAgo: number, Observed][] = [
  [
    short,
    "Erik",
    2,
    {
      rating: "good",
      snowDepthCm: 35,
      glide: "fast",
      comment: "Sample: firm tracks, a little icy in the last bend.",
    },
  ],
  [
    short,
    "Groomer",
    5,
    { rating: "excellent", snowDepthCm: 40, comment: "Sample: new tracks set this morning." },
  ],
  [short, "Astrid", 50, { rating: "fair", glide: "sticky" }],
  [ridge, "Astrid", 25, { rating: "good", snowDepthCm: 30, glide: "normal" }],
  [
    long,
    "Erik",
    1.5,
    { rating: "fair", glide: "slow", comment: "Sample: new snow, and no tracks past the ridge." },
  ],
  [asphalt, "Erik", 97, { surface: "swept" }],
];

/** One trail for each of the map's colours. */
const GROOMING: [SampleRoute, Technique, hoursAgo: number][] = [
  [short, "both", 5],
  [ridge, "classic", 30],
  [long, "classic", 96],
];

export async function seedConditions(as: (name: Author, hoursAgo: number) => Actor) {
  for (const [{ id: trailId, kind: mode }, by, hoursAgo, observed] of REPORTS) {
    const author = as(by, hoursAgo);
    const createdAt = author.now.toISOString();
    await addReport(author, { id: sampleId(), trailId, mode, createdAt, ...observed });
  }
  for (const [trail, technique, hoursAgo] of GROOMING) {
    const groomer = as("Groomer", hoursAgo);
    await logGrooming(groomer, {
      id: sampleId(),
      facilityId: SAMPLE_FACILITY_ID,
      trailIds: [trail.id],
      technique,
      groomedAt: groomer.now.toISOString(),
    });
  }
}
