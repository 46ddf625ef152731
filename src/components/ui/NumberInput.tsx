import { type ReactNode, useState } from 'react';

import { ThemedInput, type ThemedInputProps } from './ThemedInput';

interface NumberInputProps extends Omit<ThemedInputProps, 'value' | 'onChange' | 'onChangeText'> {
  /** The normalized value, shown whenever the user is not typing. */
  displayText: string;
  onChangeNumber: (value: number) => void;
}

/**
 * Reports each keystroke, so that nothing typed is lost, but keeps the typed text until blur.
 * On focus the value becomes the placeholder: `selectTextOnFocus` is unreliable on both platforms.
 */
export const NumberInput = ({
  displayText,
  onChangeNumber,
  onFocus,
  onBlur,
  ...inputProps
}: NumberInputProps): ReactNode => {
  const [typedText, setTypedText] = useState<string | null>(null);
  const [textBeforeFocus, setTextBeforeFocus] = useState(displayText);
  return (
    <ThemedInput
      inputMode="numeric"
      enterKeyHint="done"
      placeholder={displayText}
      value={typedText ?? displayText}
      onChangeText={(text) => {
        const digits = text.replace(/\D/g, '');
        setTypedText(digits);
        onChangeNumber(Number(digits || textBeforeFocus));
      }}
      onFocus={(event) => {
        setTextBeforeFocus(displayText);
        setTypedText('');
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setTypedText(null);
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
};
