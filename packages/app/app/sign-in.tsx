import { EntryScreen } from "@/components/account/EntryScreen";

export default function SignInRoute() {
  return <EntryScreen firstStep="signIn" />;
}
