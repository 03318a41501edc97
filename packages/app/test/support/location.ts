// A stand-in for the parts of expo-location and expo-task-manager that the app uses.

const AT_INSTALL = {
  /** "granted", "denied" or "undetermined". */
  permission: "granted",
  /** What the user says to the system's prompt. */
  answer: "granted",
  isPrecise: true,
  isSwitchedOn: true,
  /** Android starts a foreground service only for an app that is on screen. */
  isOnScreen: true,
  /** Where the phone is, as `{ lat, lon }`, for one-off positions and watchers. */
  place: null,
};

/** The phone's side. Tasks that are registered outlive the app; those that are defined do not. */
export const gps = { ...AT_INSTALL, registered: new Map(), defined: new Map() };

export function resetGps() {
  Object.assign(gps, AT_INSTALL);
  gps.registered.clear();
}

export const readingOf = ({ t, lat, lon, acc = 5, alt = null }) => ({
  timestamp: t,
  coords: { latitude: lat, longitude: lon, accuracy: acc, altitude: alt, altitudeAccuracy: null },
});

/** Fires the registered tasks. As on a phone, one that is not defined gets unregistered. */
export async function fireTask(body) {
  for (const name of [...gps.registered.keys()]) {
    if (gps.defined.has(name)) await gps.defined.get(name)({ data: null, error: null, ...body });
    else gps.registered.delete(name);
  }
}

export const deliverFixes = (fixes) => fireTask({ data: { locations: fixes.map(readingOf) } });

const system = () => jest.requireActual("react-native").Platform.OS;

function permission() {
  const OS = system();
  const accuracies = OS === "ios" ? ["reduced", "full"] : ["coarse", "fine"];
  return {
    status: gps.permission,
    granted: gps.permission === "granted",
    canAskAgain: gps.permission !== "denied",
    [OS]: { accuracy: accuracies[Number(gps.isPrecise)] },
  };
}

function requirePermission() {
  if (gps.permission !== "granted") throw new Error("Not authorized to use location services");
}

function here() {
  requirePermission();
  return gps.place && readingOf({ t: Date.now(), ...gps.place });
}

export const taskManager = { defineTask: (name, task) => void gps.defined.set(name, task) };

export const location = {
  Accuracy: { High: 4, Highest: 5, BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  getForegroundPermissionsAsync: async () => permission(),
  requestForegroundPermissionsAsync: jest.fn(async () => {
    if (gps.permission === "undetermined") gps.permission = gps.answer;
    return permission();
  }),
  hasServicesEnabledAsync: async () => gps.isSwitchedOn,
  getLastKnownPositionAsync: async () => here(),
  getCurrentPositionAsync: async () => here() ?? Promise.reject(new Error("No location")),
  async watchPositionAsync(options, onReading) {
    if (here()) onReading(here());
    return { remove() {} };
  },
  hasStartedLocationUpdatesAsync: async (name) => gps.registered.has(name),
  async startLocationUpdatesAsync(name, options) {
    requirePermission();
    if (system() === "ios" && !gps.isSwitchedOn) throw new Error("Location services are disabled");
    if (system() === "android" && !gps.isOnScreen) throw new Error("The app is in the background");
    gps.registered.set(name, options);
  },
  async stopLocationUpdatesAsync(name) {
    if (!gps.registered.delete(name)) throw new Error(`Task '${name}' not found`);
  },
};
