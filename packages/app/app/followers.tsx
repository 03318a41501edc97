export { FollowersScreen as default } from "@/components/people/FollowersScreen";
