export { RoleRequestScreen as default } from "@/components/grooming/RoleRequestScreen";
