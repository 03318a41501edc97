/** Every limit that both the phone and the server enforce. Text limits count code points. */
export const LIMITS = {
  username: { min: 3, max: 30 },
  password: { min: 8, max: 200 },
  displayNameChars: 50,
  titleChars: 100,
  commentChars: 1000,
  reportCommentChars: 500,
  noteChars: 500,
  searchChars: 100,
  facilityResults: 50,
  snowDepthCm: 300,

  shareMinDistanceM: 100,
  shareMinMovingSec: 60,
  sessionDistanceM: 2_000_000,
  sessionMovingSec: 7 * 24 * 3600,
  sessionTrails: 500,
  /** A little under three days at one fix a second. */
  trackPoints: 250_000,
  requestBytes: 4 * 1024 * 1024,
  gpxBytes: 50 * 1024 * 1024,

  /** The trails that a card in a list names; the session itself has them all. */
  cardTrails: 3,
  following: 5000,

  reportIntervalMs: 10 * 60_000,
  reportAgeMs: 14 * 24 * 3600_000,
  groomingAheadMs: 5 * 60_000,
  groomingTrails: 1000,

  pageSize: 20,
} as const;
