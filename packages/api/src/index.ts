export { createApp } from "./app";
export { runMain } from "./cli/main";
export { runCommand } from "./cli/operator";
export { readConfig } from "./config";
export { openMemoryDatabase } from "./db/embedded";
export { openDatabase } from "./db/open";
export { loadCatalogue } from "./services/catalogue/load";
