import { outbox } from "../outbox";
import { heedAnswers } from "./answers";
import { cacheDeliveries } from "./deliveries";

// Once, before the outbox first sends: writes land whether or not their screen is open.
cacheDeliveries(outbox);
heedAnswers(outbox);
