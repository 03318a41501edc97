/** A fault in the operator's files or options. Its message is all that they need to see. */
export class BadInput extends Error {}
