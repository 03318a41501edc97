export { DeleteAllScreen as default } from "@/components/account/DeleteAllScreen";
