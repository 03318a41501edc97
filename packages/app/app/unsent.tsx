export { UnsentScreen as default } from "@/components/outbox/UnsentScreen";
