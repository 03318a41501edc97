/** Where the API lives. A development build defaults to `npm start` on the developer's machine. */
export const SERVER_ORIGIN = (process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:3000").replace(
  /\/+$/,
  "",
);

/** A release build sends nothing in the clear, whatever address it was built with. */
export const MAY_REACH_SERVER = __DEV__ || SERVER_ORIGIN.startsWith("https://");
