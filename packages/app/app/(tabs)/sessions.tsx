export { MySessionsScreen as default } from "@/components/sessions/MySessionsScreen";
