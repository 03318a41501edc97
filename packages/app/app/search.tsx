export { SearchScreen as default } from "@/components/trails/search/SearchScreen";
