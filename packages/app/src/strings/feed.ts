import { LIMITS } from "@ski/shared";
import { formatNumber } from "./format";
import { counted, translated } from "./language";

const MAX = formatNumber(LIMITS.commentChars);

export const feed = translated({
  en: {
    followNoOne: "Follow skiers to see their sessions",
    followNoOneBody: "Search for friends and club mates by name.",
    nothingShared: "Nothing shared yet",
    nothingSharedBody: "When the skiers you follow share a session, it shows up here.",

    session: "Session",
    withheldShort: "No map until you are confirmed",
    withheld: (name: string) =>
      `You will see the map, trails and splits once ${name} has confirmed you as a follower.`,
    noMap: "This session was shared without a map.",
    isPrivate: "This session is private. Its kudos and comments are hidden until you share it.",
    manage: "Edit or stop sharing",
    edit: "Edit or share",
    shareLink: "Share link",
    linkCopied: "Link copied. It opens only for followers.",
    unavailable: "This session is not available",
    unavailableBody: "It has been deleted or made private, or you do not follow its skier.",
    badLink: "This link is not complete",
    badLinkBody: "Part of it may have been lost on the way. Ask for it again.",
    toFeed: "Go to the feed",
    stillUploading: "This session has not reached the server yet",

    kudos: "Kudos",
    kudosCount: (count: number) => `${count} kudos`,
    giveKudos: (count: number) => `Give kudos, ${count} so far`,
    takeKudosBack: (count: number) => `Take kudos back, ${count} so far`,
    noKudos: "No kudos yet",
    you: "You",
    kudosFrom: (names: string, others: number) =>
      others > 0 ? `Kudos: ${names} and ${counted(others, "other", "others")}` : `Kudos: ${names}`,

    comments: "Comments",
    commentCount: (count: number) => counted(count, "comment", "comments"),
    noComments: "No comments yet. Write the first one.",
    moreComments: "Show more comments",
    writeComment: "Write a comment",
    send: "Send comment",
    length: (count: number) => `${formatNumber(count)} / ${MAX}`,
    tooLong: (count: number) => `${formatNumber(count)} / ${MAX}. Shorten it to send.`,
    unsendable: "This holds a character that cannot be sent.",
    deleteComment: (name: string) => `Delete comment by ${name}`,
    flagComment: (name: string) => `Report comment by ${name}`,
    deleteQuestion: { title: "Delete this comment?", body: "It is removed for everyone." },

    activity: "Activity",
    unreadActivity: "new activity",
    isNew: "New",
    noActivity: "Nothing has happened yet",
    noActivityBody: "Kudos and comments on your sessions, and new followers, show up here.",
    did: {
      kudos: (title: string) => `gave kudos to ${title}`,
      comment: (title: string) => `commented on ${title}`,
      follow: (): string => "started following you",
    },
  },
  sv: {
    followNoOne: "Följ åkare för att se deras pass",
    followNoOneBody: "Sök efter vänner och klubbkamrater på namn.",
    nothingShared: "Inget har delats än",
    nothingSharedBody: "När åkarna du följer delar ett pass syns det här.",

    session: "Pass",
    withheldShort: "Ingen karta förrän du är godkänd",
    withheld: (name) =>
      `Du ser karta, spår och kilometertider när ${name} har godkänt dig som följare.`,
    noMap: "Passet delades utan karta.",
    isPrivate: "Passet är privat. Kudos och kommentarer är dolda tills du delar det.",
    manage: "Redigera eller sluta dela",
    edit: "Redigera eller dela",
    shareLink: "Dela länk",
    linkCopied: "Länken är kopierad. Den öppnas bara för följare.",
    unavailable: "Passet är inte tillgängligt",
    unavailableBody: "Det har raderats eller gjorts privat, eller så följer du inte åkaren.",
    badLink: "Länken är inte komplett",
    badLinkBody: "En del av den kan ha försvunnit på vägen. Be om den igen.",
    toFeed: "Gå till flödet",
    stillUploading: "Passet har inte nått servern än",

    kudos: "Kudos",
    kudosCount: (count) => `${count} kudos`,
    giveKudos: (count) => `Ge kudos, ${count} hittills`,
    takeKudosBack: (count) => `Ta tillbaka kudos, ${count} hittills`,
    noKudos: "Inga kudos än",
    you: "Du",
    kudosFrom: (names, others) =>
      others > 0 ? `Kudos: ${names} och ${others} till` : `Kudos: ${names}`,

    comments: "Kommentarer",
    commentCount: (count) => counted(count, "kommentar", "kommentarer"),
    noComments: "Inga kommentarer än. Skriv den första.",
    moreComments: "Visa fler kommentarer",
    writeComment: "Skriv en kommentar",
    send: "Skicka kommentar",
    length: (count) => `${formatNumber(count)} / ${MAX}`,
    tooLong: (count) => `${formatNumber(count)} / ${MAX}. Korta ner den för att skicka.`,
    unsendable: "Texten innehåller ett tecken som inte går att skicka.",
    deleteComment: (name) => `Radera kommentar av ${name}`,
    flagComment: (name) => `Anmäl kommentar av ${name}`,
    deleteQuestion: { title: "Radera kommentaren?", body: "Den tas bort för alla." },

    activity: "Aktivitet",
    unreadActivity: "ny aktivitet",
    isNew: "Nytt",
    noActivity: "Inget har hänt än",
    noActivityBody: "Kudos och kommentarer på dina pass, och nya följare, syns här.",
    did: {
      kudos: (title) => `gav kudos för ${title}`,
      comment: (title) => `kommenterade ${title}`,
      follow: () => "började följa dig",
    },
  },
});
