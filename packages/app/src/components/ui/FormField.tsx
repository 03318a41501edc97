import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  /** Shown when the schema refuses the value; the schema's own messages are for the API. */
  rule: string;
}

/** A text field of a react-hook-form form. An error set with type "refused" shows its message. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  rule,
  ...rest
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && (error.type === "refused" ? error.message : rule)}
      {...rest}
    />
  );
}
