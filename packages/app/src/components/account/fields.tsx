import { useState, type ComponentProps } from "react";
import type { Control, FieldValues, Path } from "react-hook-form";
import { View } from "react-native";
import { CheckRow, FormField } from "@/components/ui";
import * as strings from "@/strings";

/** For text that the keyboard must leave as typed. */
export const VERBATIM = { autoCapitalize: "none", autoCorrect: false, spellCheck: false } as const;

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  /** Being chosen rather than recalled, so its rule is shown from the start. */
  isNew?: boolean;
  onSubmitEditing: () => void;
}

/** The return key moves on to the next field, and the keyboard stays. */
export const THEN_NEXT = { returnKeyType: "next", submitBehavior: "submit" } as const;

/** Taken as typed, and followed by another field. */
export function VerbatimField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormField<Values, Output>>,
) {
  return <FormField {...VERBATIM} {...THEN_NEXT} {...props} />;
}

export function UsernameField<Values extends FieldValues, Output>({
  isNew,
  ...rest
}: Props<Values, Output>) {
  const { account } = strings;
  return (
    <VerbatimField
      label={account.username}
      hint={isNew ? account.usernameRule : undefined}
      rule={isNew ? account.usernameRule : account.usernameMissing}
      autoComplete="username"
      {...rest}
    />
  );
}

/** The last field of its form. A new password can be shown, which spares typing it twice. */
export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  label = strings.account.password,
  ...rest
}: Props<Values, Output> & { label?: string }) {
  const { account } = strings;
  const [isShown, setShown] = useState(false);
  return (
    <View>
      <FormField
        label={label}
        hint={isNew ? account.passwordRule : undefined}
        rule={isNew ? account.passwordRule : account.passwordMissing}
        autoComplete={isNew ? "new-password" : "current-password"}
        secureTextEntry={!isShown}
        returnKeyType="go"
        {...VERBATIM}
        {...rest}
      />
      <CheckRow title={account.showPassword} checked={isShown} onChange={setShown} />
    </View>
  );
}
