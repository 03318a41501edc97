export { RecordTab as default } from "@/components/recording/RecordTab";
