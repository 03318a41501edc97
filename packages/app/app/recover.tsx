import { EntryScreen } from "@/components/account/EntryScreen";

export default function RecoverRoute() {
  return <EntryScreen firstStep="recover" />;
}
