import { translated } from "./language";

export const outbox = translated({
  en: {
    waiting: "Waiting to send",
    notSent: "Not sent",
    sendAgain: "Send again",
    waitingCount: (count: number) => `${count} waiting`,
    notSentCount: (count: number) => `${count} not sent`,
  },
  sv: {
    waiting: "Väntar på att skickas",
    notSent: "Inte skickat",
    sendAgain: "Skicka igen",
    waitingCount: (count) => `${count} väntar`,
    notSentCount: (count) => `${count} ej skickat`,
  },
});
