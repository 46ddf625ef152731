import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '@/theme/defineStyles';
import { SIZES, SPACING } from '@/theme/metrics';

import { Column } from './Stack';
import { usePageScrollProps } from './usePageScrollProps';

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  /** Set it when `children` is a virtualized list, which scrolls by itself. */
  hasOwnList?: boolean;
  children?: ReactNode;
}

/** The frame of a portrait screen. It owns the safe areas and the keyboard. */
export const Screen = ({ header, footer, hasOwnList, children }: ScreenProps): ReactNode => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pageScrollProps = usePageScrollProps();
  const [footerHeight, setFooterHeight] = useState(0);
  // The footer's own padding counts toward the safe area.
  const bottomInset = footer ? Math.max(insets.bottom - SPACING.sm, 0) : 0;

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {header}
      {hasOwnList ? (
        <Column isFlexible>{children}</Column>
      ) : (
        <KeyboardAwareScrollView bottomOffset={footerHeight + SIZES.control} {...pageScrollProps}>
          <Column gap="xl" style={styles.sections}>
            {children}
          </Column>
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Column
            gap="md"
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </View>
  );
};

const useStyles = defineStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  sections: { flexGrow: 1 },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));
