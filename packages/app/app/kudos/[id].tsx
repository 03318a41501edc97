export { KudosScreen as default } from "@/components/feed/SessionScreen";
