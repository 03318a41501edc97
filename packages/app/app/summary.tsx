export { SummaryScreen as default } from "@/components/sessions/SummaryScreen";
