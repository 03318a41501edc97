import { create } from "zustand";

export const useConnection = create(() => ({ isOnline: true }));

export const isOnline = (): boolean => useConnection.getState().isOnline;
