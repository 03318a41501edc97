import { EntryScreen } from "@/components/account/EntryScreen";

export default function SignUpRoute() {
  return <EntryScreen firstStep="signUp" />;
}
