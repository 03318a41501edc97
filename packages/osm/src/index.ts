export { readCoverage } from "./catalogue/coverage";
export { BadInput } from "./errors";
export { importExtract, type ExtractImport } from "./import-extract";
export type { Progress } from "./pbf/scanner";
