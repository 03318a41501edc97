export { GroomingScreen as default } from "@/components/grooming/GroomingScreen";
