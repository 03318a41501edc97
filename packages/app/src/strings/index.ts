// The catalogue of all text, one file per subject, each in English and Swedish.
export { basemap } from "./basemap";
export { common } from "./common";
export { outbox } from "./outbox";
export { flags } from "./flags";
export { paging } from "./paging";
export { account } from "./account";
export { sessions } from "./sessions";
export { recording } from "./recording";
export { trails } from "./trails";
export { reports } from "./reports";
export { draft } from "./draft";
export { privacy } from "./privacy";
export { feed } from "./feed";
export { people } from "./people";
export { sharing } from "./sharing";
export { grooming } from "./grooming";
