export { MapScreen as default } from "@/components/trails/home/MapScreen";
