import { z } from "zod";
import { LIMITS } from "../limits";
import { catalogueId, instant, typedText, uuid } from "./common";
import { person } from "./people";

const username = z
  .string()
  .trim()
  .toLowerCase()
  .min(LIMITS.username.min)
  .max(LIMITS.username.max)
  .regex(/^[a-z0-9åäö._-]*$/, "may hold letters, digits, dots, dashes and underscores");
const newPassword = z.string().min(LIMITS.password.min).max(LIMITS.password.max);
const givenSecret = z.string().min(1).max(LIMITS.password.max);
const givenUsername = typedText(LIMITS.password.max).toLowerCase();
const displayName = typedText(LIMITS.displayNameChars);

export const account = person.extend({
  role: z.enum(["skier", "groomer"]),
  facilityIds: z.array(catalogueId),
  /** Facilities whose groomer role is asked for and not yet decided. */
  requestedFacilityIds: z.array(catalogueId),
  createdAt: instant,
});
export type Account = z.infer<typeof account>;

export const signUpBody = z.object({ username, password: newPassword, displayName });
export const signInBody = z.object({ username: givenUsername, password: givenSecret });
export const recoverBody = z.object({
  username: givenUsername,
  recoveryCode: givenSecret,
  newPassword,
});
export const newCodeBody = z.object({ currentPassword: givenSecret });
export const passwordBody = newCodeBody.extend({ newPassword });
export const profileBody = z.object({ displayName });

export const signedIn = z.object({ token: z.string(), user: account });
export type SignedIn = z.infer<typeof signedIn>;

/** The recovery code is sent this once; the server keeps only its hash. */
export const issuedCode = z.object({ recoveryCode: z.string() });
export const signedInWithCode = signedIn.extend(issuedCode.shape);

export const roleRequestBody = z.object({
  id: uuid,
  facilityId: catalogueId,
  note: typedText(LIMITS.noteChars, 0).optional(),
});
export type RoleRequestBody = z.infer<typeof roleRequestBody>;
