import { uuid, type Account } from "@ski/shared";
import { router, useLocalSearchParams } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { SignInPrompt } from "@/components/account/SignInPrompt";
import { Button, EmptyState, Screen } from "@/components/ui";
import type { SignInReason } from "@/services/account/requireSignIn";
import { useUser } from "@/stores/account";
import * as strings from "@/strings";

interface Props {
  title?: string;
  reason: SignInReason;
}

/** A screen that needs an account. Another account starts it afresh. */
export function SignedInOnly(props: Props & { children: (me: Account) => ReactNode }) {
  const me = useUser();
  if (me) return <Fragment key={me.id}>{props.children(me)}</Fragment>;
  return (
    <Screen title={props.title}>
      <SignInPrompt reason={props.reason} />
    </Screen>
  );
}

/** The same, for a screen that is a list, which scrolls by itself. */
export function SignedInList({
  children,
  ...gate
}: Props & { children: (me: Account) => ReactNode }) {
  return (
    <SignedInOnly {...gate}>
      {(me) => (
        <Screen title={gate.title} scroll={false}>
          {children(me)}
        </Screen>
      )}
    </SignedInOnly>
  );
}

export function ToFeedButton() {
  return <Button label={strings.feed.toFeed} onPress={() => router.dismissTo("/feed")} />;
}

/** The same, for a screen about the id in its link, which may have been cut short or mistyped. */
export function SignedInWithId(
  props: Props & { children: (id: string, me: Account) => ReactNode },
) {
  const { children, ...gate } = props;
  const { data: id } = uuid.safeParse(useLocalSearchParams().id);
  if (id) {
    return (
      <SignedInOnly key={id} {...gate}>
        {(me) => children(id, me)}
      </SignedInOnly>
    );
  }
  const { badLink, badLinkBody } = strings.feed;
  return (
    <Screen title={props.title}>
      <EmptyState icon="unlink-outline" title={badLink} body={badLinkBody}>
        <ToFeedButton />
      </EmptyState>
    </Screen>
  );
}
