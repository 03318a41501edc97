export * from "./accounts";
export * from "./catalogue";
export * from "./flags";
export * from "./people";
export * from "./reports";
export * from "./sessions";
