import { counted, translated } from "./language";

export const privacy = translated({
  en: {
    yourData: "Your data",
    export: "Export data",
    exportDetail: "One JSON file with your sessions, tracks and all you have written",
    partialTitle: "This export is partial",
    partialBody:
      "What the server holds could not be fetched. The file has everything on this phone, but lacks your follows, comments, kudos and sent reports, and tracks from other phones.",
    exportPartial: "Export what is here",

    deleteAll: "Delete all data",
    deleteAllDetail: "Everything on this phone",
    deleteAllDetailSignedIn: "Your account, and everything on this phone",
    deleteHeading: "This cannot be undone",
    fromPhone: "From this phone",
    fromPhoneBody: "Every session and track, unsent changes, searches and settings.",
    fromServer: "From the server",
    fromServerBody: (username: string) =>
      `The account @${username}, with its sessions, kudos, comments, follows, reports and grooming log.`,
    guestReportsStay: "Reports that you sent as a guest stay, since nothing ties them to you.",
    recordingGoesToo: "Your open recording is stopped and deleted too.",
    otherSessionsGoToo: (count: number) =>
      `This phone also holds ${counted(count, "session", "sessions")} of an account that is not signed in. Those are deleted from the phone too, and private tracks exist nowhere else.`,
    otherUnsentGoToo: (count: number) =>
      `An account that is not signed in loses ${counted(count, "unsent change", "unsent changes")}.`,
    exportFirst: "Export your data first",
    confirmWord: "DELETE",
    typeToConfirm: (word: string) => `Type ${word} to confirm`,
    deleteOffline:
      "You are offline, so your account cannot be deleted. Nothing is deleted until the server can be reached.",
    deleteUnreachable: "The server cannot be reached, so nothing was deleted. Try again later.",
    deleteExpired:
      "Sign in again to delete your account. If it is deleted already, sign out and then delete what is on this phone.",
    deleteUnconfirmed:
      "The server did not confirm the deletion, so this phone is untouched. Try again to finish.",
    accountDeleted: "Your account has been deleted, but its data is still on this phone.",
    finishDeleting: "Finish deleting",
    deleted: "All data deleted",

    whatLeaves: "What leaves this phone",
    statements: {
      position: "Your position and private tracks stay here.",
      private: "Signed in, a private session syncs its title, sport, time and totals.",
      shared:
        "Sharing uploads the track, without its start and finish unless you show them. Only followers you have confirmed see the map.",
      reports: "A report names the trail, not where you stood.",
      tracking: "No ads, no tracking, no analytics.",
    },
    mapData: "Map data",
    credits:
      "Map, trails and parking © OpenStreetMap contributors, under the Open Database Licence. Towns from Statistics Sweden (CC0) and GeoNames (CC BY 4.0).",
  },
  sv: {
    yourData: "Dina data",
    export: "Exportera data",
    exportDetail: "En JSON-fil med dina pass, GPS-spår och allt du har skrivit",
    partialTitle: "Exporten är ofullständig",
    partialBody:
      "Det som finns på servern gick inte att hämta. Filen har allt som finns i telefonen, men inte vilka du följer, dina kommentarer, kudos och skickade rapporter samt GPS-spår från andra telefoner.",
    exportPartial: "Exportera det som finns här",

    deleteAll: "Radera alla data",
    deleteAllDetail: "Allt i den här telefonen",
    deleteAllDetailSignedIn: "Ditt konto och allt i den här telefonen",
    deleteHeading: "Det här går inte att ångra",
    fromPhone: "Från telefonen",
    fromPhoneBody: "Alla pass och GPS-spår, det som inte är skickat, sökningar och inställningar.",
    fromServer: "Från servern",
    fromServerBody: (username) =>
      `Kontot @${username} med pass, kudos, kommentarer, följare, rapporter och prepareringar.`,
    guestReportsStay:
      "Rapporter som du skickat som gäst blir kvar, eftersom inget knyter dem till dig.",
    recordingGoesToo: "Din pågående inspelning stoppas och raderas också.",
    otherSessionsGoToo: (count) =>
      `Telefonen har också ${count} pass från ett konto som inte är inloggat. De raderas också från telefonen, och privata GPS-spår finns ingen annanstans.`,
    otherUnsentGoToo: (count) =>
      `Ett konto som inte är inloggat förlorar ${counted(count, "ändring", "ändringar")} som inte har skickats.`,
    exportFirst: "Exportera dina data först",
    confirmWord: "RADERA",
    typeToConfirm: (word) => `Skriv ${word} för att bekräfta`,
    deleteOffline:
      "Du är offline, så kontot går inte att radera. Ingenting raderas förrän servern går att nå.",
    deleteUnreachable: "Servern går inte att nå, så ingenting raderades. Försök igen senare.",
    deleteExpired:
      "Logga in igen för att radera kontot. Om det redan är raderat loggar du ut och raderar sedan det som finns i telefonen.",
    deleteUnconfirmed:
      "Servern bekräftade inte raderingen, så telefonen är orörd. Försök igen för att slutföra.",
    accountDeleted: "Ditt konto har raderats, men dess data finns kvar i telefonen.",
    finishDeleting: "Slutför raderingen",
    deleted: "Alla data har raderats",

    whatLeaves: "Det här lämnar telefonen",
    statements: {
      position: "Din position och dina privata GPS-spår stannar här.",
      private:
        "När du är inloggad synkas bara rubrik, stil, tidpunkt och siffror för ett privat pass.",
      shared:
        "När du delar laddas GPS-spåret upp, utan start och mål om du inte väljer att visa dem. Bara följare som du har godkänt ser kartan.",
      reports: "En rapport anger spåret, inte var du stod.",
      tracking: "Ingen reklam, ingen spårning, ingen analys.",
    },
    mapData: "Kartdata",
    credits:
      "Karta, spår och parkeringar © OpenStreetMaps bidragsgivare, under Open Database Licence. Orter från SCB (CC0) och GeoNames (CC BY 4.0).",
  },
});
