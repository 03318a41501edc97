export { SessionScreen as default } from "@/components/feed/SessionScreen";
