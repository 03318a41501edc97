import { LIMITS, type Facility } from "@ski/shared";
import { router } from "expo-router";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { EmptyState, ListRow, Screen, Section, TextField } from "@/components/ui";
import { catalogue } from "@/services/trails";
import { chooseFacility, rememberSearch } from "@/stores/trailMap";
import { useSettings } from "@/stores/settings";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { FoundFacilities } from "./FoundFacilities";

function RecentSearches({ onChoose }: { onChoose: (text: string) => void }) {
  const recent = useSettings((state) => state.recentSearches);
  const { searchIntroTitle, searchIntroBody, recentSearches } = strings.trails;
  if (recent.length === 0) {
    return <EmptyState icon="search-outline" title={searchIntroTitle} body={searchIntroBody} />;
  }
  return (
    <Section title={recentSearches}>
      <View>
        {recent.map((text) => (
          <ListRow key={text} icon="time-outline" title={text} onPress={() => onChoose(text)} />
        ))}
      </View>
    </Section>
  );
}

export function SearchScreen() {
  const { tw } = useLook();
  const [text, setText] = useState("");
  const isEmpty = text.trim() === "";

  function choose(facility: Facility) {
    rememberSearch(text);
    catalogue.prefer(facility.county);
    chooseFacility(facility);
    router.dismissTo("/");
  }

  return (
    <Screen title={strings.trails.search} scroll={false}>
      <View style={tw`w-full max-w-2xl self-center px-4 py-3`}>
        <TextField
          hideLabel
          autoFocus
          label={strings.trails.searchLabel}
          placeholder={strings.trails.searchLabel}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => !isEmpty && rememberSearch(text)}
          maxLength={LIMITS.searchChars}
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`w-full max-w-2xl grow gap-2 self-center px-4 pb-4 pt-1`}
      >
        {isEmpty ? (
          <RecentSearches onChoose={setText} />
        ) : (
          <FoundFacilities text={text} onChoose={choose} />
        )}
      </ScrollView>
    </Screen>
  );
}
