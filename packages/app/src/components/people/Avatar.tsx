import type { Person } from "@ski/shared";
import { View } from "react-native";
import { Text } from "@/components/ui";
import { useLook } from "@/theme";

const SIZES = {
  small: { box: "h-9 w-9", text: "small" },
  regular: { box: "h-11 w-11", text: "strong" },
  large: { box: "h-18 w-18", text: "title" },
} as const;

/** The first letters of the first and last word, which may be emoji. */
function initialsOf(name: string): string {
  const [first = "", ...rest] = name.split(/\s+/);
  return [first, rest.at(-1) ?? ""].map(([letter = ""]) => letter.toUpperCase()).join("");
}

export function Avatar({
  person,
  size = "regular",
}: {
  person: Person;
  size?: keyof typeof SIZES;
}) {
  const { tw } = useLook();
  const { box, text } = SIZES[size];
  return (
    <View aria-hidden style={tw`${box} items-center justify-center rounded-full bg-brandTint`}>
      <Text variant={text} color="brandInk" allowFontScaling={false}>
        {initialsOf(person.displayName)}
      </Text>
    </View>
  );
}
