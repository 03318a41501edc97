import type { IconName } from "@/components/ui";
import type { Write } from "@/services/outbox/writes";
import * as strings from "@/strings";

interface Description {
  icon: IconName;
  title: string;
  /** What it is about, and whatever the user typed, so that a refused text can be copied. */
  details?: (string | null | undefined)[];
}

export function describeWrite(write: Write): Description {
  const { writes } = strings.outbox;
  switch (write.kind) {
    case "session":
      return { icon: "stats-chart-outline", title: writes.session, details: [write.title] };
    case "deleteSession":
      return { icon: "trash-outline", title: writes.deleteSession, details: [write.title] };
    case "kudos":
      return {
        icon: "thumbs-up-outline",
        title: write.given ? writes.giveKudos : writes.removeKudos,
      };
    case "comment":
      return { icon: "chatbubble-outline", title: writes.comment, details: [write.text] };
    case "deleteComment":
      return { icon: "trash-outline", title: writes.deleteComment };
    case "follow":
      return write.following
        ? about(write, "person-add-outline", writes.follow)
        : about(write, "person-remove-outline", writes.unfollow);
    case "confirmFollower":
      return about(write, "shield-checkmark-outline", writes.confirmFollower);
    case "removeFollower":
      return about(write, "person-remove-outline", writes.removeFollower);
    case "block":
      return about(write, "ban-outline", write.blocked ? writes.block : writes.unblock);
    case "flag":
      return {
        icon: "flag-outline",
        title: writes.flag[write.body.subject],
        details: [write.body.note],
      };
    case "displayName":
      return { icon: "create-outline", title: writes.displayName, details: [write.displayName] };
    case "activitySeen":
      return { icon: "notifications-outline", title: writes.activitySeen };
    case "report":
      return {
        icon: "snow-outline",
        title: writes.report[write.body.mode],
        details: [write.trailName, write.body.comment],
      };
    case "grooming":
      return { icon: "construct-outline", title: writes.grooming, details: [write.facilityName] };
    case "roleRequest":
      return {
        icon: "ribbon-outline",
        title: writes.roleRequest,
        details: [write.facilityName, write.body.note],
      };
  }
}

function about(
  { person }: Write<"follow" | "block" | "confirmFollower" | "removeFollower">,
  icon: IconName,
  title: string,
): Description {
  return { icon, title, details: [`${person.displayName} (@${person.username})`] };
}
