import { useFocusEffect } from "expo-router";
import { ActivityIndicator } from "react-native";
import { GroomerSection } from "@/components/grooming/GroomerSection";
import { PeopleLinks } from "@/components/people/PeopleLinks";
import { ListRow, Screen } from "@/components/ui";
import { credentials } from "@/services/api";
import { useUser } from "@/stores/account";
import * as strings from "@/strings";
import { useLook } from "@/theme";
import { askToSignOut } from "./askToSignOut";
import { GuestCard } from "./GuestCard";
import { GuestSessionsOffer } from "./GuestSessions";
import { PrivacySummary } from "./PrivacySummary";
import { ProfileCard } from "./ProfileCard";
import { LinkRow, RowGroup } from "./Rows";
import { SignInNotice } from "./SignInNotice";
import { useExport } from "./useExport";

const refreshAccount = () => void credentials.refresh();

export function AccountScreen() {
  const { colors } = useLook();
  const { account, privacy, common } = strings;
  const user = useUser();
  const { startExport, isExporting } = useExport();
  useFocusEffect(refreshAccount);

  return (
    <Screen>
      <SignInNotice />
      {user ? <ProfileCard user={user} /> : <GuestCard />}
      {user && <GuestSessionsOffer />}

      {user && <PeopleLinks withSearch />}

      {user && <GroomerSection />}

      {user && (
        <RowGroup title={account.settings}>
          <LinkRow href="/password" icon="key-outline" title={account.changePassword} />
          <LinkRow href="/recovery-code" icon="help-buoy-outline" title={account.newCode} />
          <ListRow icon="log-out-outline" title={account.signOut} onPress={askToSignOut} />
        </RowGroup>
      )}

      <RowGroup title={privacy.yourData}>
        <ListRow
          icon="download-outline"
          title={privacy.export}
          detail={privacy.exportDetail}
          disabled={isExporting}
          trailing={
            isExporting && (
              <ActivityIndicator color={colors.brand} accessibilityLabel={common.loading} />
            )
          }
          onPress={startExport}
        />
        <LinkRow
          href="/delete-all"
          icon="trash-outline"
          color="dangerInk"
          title={privacy.deleteAll}
          detail={user ? privacy.deleteAllDetailSignedIn : privacy.deleteAllDetail}
        />
      </RowGroup>

      <PrivacySummary />
    </Screen>
  );
}
