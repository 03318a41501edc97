export { TrailScreen as default } from "@/components/trails/detail/TrailScreen";
