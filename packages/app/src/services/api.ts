import { createApiCaller, ENDPOINTS, type CallApi, type Endpoint } from "@ski/shared";
import { keyValue } from "@/device/keyValue";
import { MAY_REACH_SERVER, SERVER_ORIGIN } from "@/device/serverAddress";
import { tokenStore } from "@/device/token";
import { createCredentials } from "./account/createCredentials";

const callApi = createApiCaller(SERVER_ORIGIN, async (url, init) => {
  if (!MAY_REACH_SERVER) throw new Error("EXPO_PUBLIC_API_URL must be an https:// address");
  return fetch(url, init);
});

export const credentials = createCredentials({ keyValue, tokenStore, callApi });

/** The app's one client, calling as whoever is signed in. Writes go through the outbox instead. */
export const api: CallApi = (name, input, options) => {
  const { auth }: Endpoint = ENDPOINTS[name];
  const { user, expired } = credentials.state.getState();
  const asGuest = !user || auth === "none" || (auth === "optional" && expired);
  return credentials.callAs(asGuest ? null : user.id)(name, input, options);
};
