import { type ReactNode, useState } from 'react';

import { ThemedInput, type ThemedInputProps } from './ThemedInput';

interface NumberInputProps extends Omit<ThemedInputProps, 'value' | 'onChange' | 'onChangeText'> {
  /** The normalized value, shown whenever the user is not typing. */
  displayText: string;
  onChangeNumber: (value: number) => void;
}

/** Reports each keystroke, so that nothing typed is lost, but keeps the typed text until blur. */
export const NumberInput = ({
  displayText,
  onChangeNumber,
  onBlur,
  ...inputProps
}: NumberInputProps): ReactNode => {
  const [typedText, setTypedText] = useState<string | null>(null);
  return (
    <ThemedInput
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      value={typedText ?? displayText}
      onChangeText={(text) => {
        const digits = text.replace(/\D/g, '');
        setTypedText(digits);
        onChangeNumber(Number(digits));
      }}
      onBlur={(event) => {
        setTypedText(null);
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
};
