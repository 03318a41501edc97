import { openApiDocument } from "../routes/openapi";

console.log(JSON.stringify(openApiDocument(), null, 2));
