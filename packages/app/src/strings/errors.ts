import { Refusal, Unreachable, type ErrorCode } from "@ski/shared";
import { translated } from "./language";

const reasons = translated<Record<ErrorCode | "unreachable" | "device", string>>({
  en: {
    not_signed_in: "You have been signed out. Sign in again to continue.",
    wrong_credentials: "That username and password do not match.",
    wrong_password: "That is not your current password.",
    not_groomer: "Only a groomer of this facility can log grooming.",
    not_allowed: "You are not allowed to do that.",
    not_found: "This has been removed, or is not shared with you.",
    session_deleted: "This session has been deleted.",
    username_taken: "That username is taken.",
    too_large: "This is too large to send.",
    invalid: "The server did not accept this.",
    too_short_to_share: "Sessions under 100 m or 60 s cannot be shared.",
    report_too_soon: "You can report on a trail once every 10 minutes.",
    throttled: "Too many attempts. Wait a few minutes and try again.",
    internal: "The server has a problem. Try again in a moment.",
    unavailable: "The server is busy. Try again in a moment.",
    unreachable: "The server cannot be reached. Check your signal and try again.",
    device: "This could not be done on the phone. Check that it has free storage, and try again.",
  },
  sv: {
    not_signed_in: "Du har loggats ut. Logga in igen för att fortsätta.",
    wrong_credentials: "Användarnamnet och lösenordet stämmer inte.",
    wrong_password: "Det är inte ditt nuvarande lösenord.",
    not_groomer: "Bara anläggningens spårdragare kan registrera preparering.",
    not_allowed: "Du har inte behörighet till det.",
    not_found: "Det här har tagits bort eller delas inte med dig.",
    session_deleted: "Passet har raderats.",
    username_taken: "Användarnamnet är upptaget.",
    too_large: "Det här är för stort för att skickas.",
    invalid: "Servern tog inte emot det här.",
    too_short_to_share: "Pass under 100 m eller 60 s går inte att dela.",
    report_too_soon: "Du kan lämna en rapport per spår var tionde minut.",
    throttled: "För många försök. Vänta några minuter och försök igen.",
    internal: "Servern har problem. Försök igen om en stund.",
    unavailable: "Servern är upptagen. Försök igen om en stund.",
    unreachable: "Servern går inte att nå. Kontrollera täckningen och försök igen.",
    device:
      "Det gick inte att göra i telefonen. Se till att det finns ledigt utrymme och försök igen.",
  },
});

export const reasonFor = (code: ErrorCode): string => reasons[code];

/** What to tell the user about anything that was thrown. */
export function explainError(error: unknown): string {
  if (error instanceof Refusal) return reasons[error.code];
  return error instanceof Unreachable ? reasons.unreachable : reasons.device;
}
