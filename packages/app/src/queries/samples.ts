import { useQuery } from "@tanstack/react-query";
import { api } from "@/services/api";

/** Undefined unless the server was started with sample data. */
export const useSamples = () =>
  useQuery({ queryKey: ["health"], queryFn: () => api("health", {}) }).data?.samples;
