import { LIMITS, type Account } from "@ski/shared";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useDebounce } from "use-debounce";
import { EmptyState, PagedList, Spinner, Text, TextField } from "@/components/ui";
import { usePeopleSearch } from "@/queries/people";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { PeopleLinks } from "./PeopleLinks";
import { FollowRow } from "./PersonRow";
import { SignedInList } from "./SignedInOnly";

const TYPING_PAUSE_MS = 200;

function Matches({ text }: { text: string }) {
  const [q] = useDebounce(text, TYPING_PAUSE_MS);
  const { query, people } = usePeopleSearch(q);
  const { noMatch, noMatchBody } = strings.people;
  const isBehind = q !== text || (query.isPlaceholderData && !query.isPaused);
  return (
    <PagedList
      query={query}
      items={people}
      renderItem={(person) => <FollowRow person={person} />}
      empty={
        isBehind ? (
          <Spinner />
        ) : (
          <EmptyState icon="search-outline" title={noMatch} body={noMatchBody} />
        )
      }
    />
  );
}

function MyPeople({ me }: { me: Account }) {
  const { tw } = useLook();
  const { people } = strings;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`w-full max-w-2xl gap-5 self-center px-4 py-2`}
    >
      <Text variant="meta" color="muted">
        {people.yourUsername(me.username)}
      </Text>
      <PeopleLinks />
    </ScrollView>
  );
}

function PeopleSearch({ me }: { me: Account }) {
  const { tw } = useLook();
  const [typed, setTyped] = useState("");
  const text = typed.trim();
  return (
    <>
      <View style={tw`w-full max-w-2xl self-center px-4 pt-4`}>
        <TextField
          label={strings.people.searchLabel}
          value={typed}
          onChangeText={setTyped}
          maxLength={LIMITS.searchChars}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="search"
          clearButtonMode="while-editing"
        />
      </View>
      {text ? <Matches text={text} /> : <MyPeople me={me} />}
    </>
  );
}

export function PeopleScreen() {
  return (
    <SignedInList title={strings.people.find} reason="people">
      {(me) => <PeopleSearch me={me} />}
    </SignedInList>
  );
}
