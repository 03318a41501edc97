import { LIMITS } from "@ski/shared";
import { translated } from "./language";

export const flags = translated({
  en: {
    titles: {
      session: "Report session",
      comment: "Report comment",
      person: "Report skier",
      report: "Flag this report",
    },
    intro: "Your report goes to whoever runs the service. The skier is not told who sent it.",
    reason: "Reason",
    reasons: { spam: "Spam", abuse: "Abuse", privacy: "Privacy", other: "Something else" },
    note: "Details (optional)",
    noteRule: `At most ${LIMITS.noteChars} characters.`,
    send: "Send report",
    thanks: "Thanks for the report",
  },
  sv: {
    titles: {
      session: "Anmäl pass",
      comment: "Anmäl kommentar",
      person: "Anmäl åkare",
      report: "Anmäl rapport",
    },
    intro: "Anmälan går till den som driver tjänsten. Åkaren får inte veta vem som skickade den.",
    reason: "Anledning",
    reasons: { spam: "Spam", abuse: "Kränkande", privacy: "Integritet", other: "Något annat" },
    note: "Detaljer (valfritt)",
    noteRule: `Högst ${LIMITS.noteChars} tecken.`,
    send: "Skicka anmälan",
    thanks: "Tack för din anmälan",
  },
});
