import { useLocalSearchParams } from "expo-router";
import { OwnSessionScreen } from "@/components/sessions/OwnSessionScreen";

export default function OwnSessionRoute() {
  return <OwnSessionScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
