/** The API serves the web build, so they share an origin. */
export const SERVER_ORIGIN = window.location.origin;
export const MAY_REACH_SERVER = true;
