export { NewCodeScreen as default } from "@/components/account/NewCodeScreen";
