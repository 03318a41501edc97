import { useStore } from "zustand";
import { credentials } from "@/services/api";

/** The signed-in user, or null for a guest. */
export const useUser = () => useStore(credentials.state, (state) => state.user);

export const useSignInExpired = () => useStore(credentials.state, (state) => state.expired);
