import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '@/theme/defineStyles';
import { RADII, SPACING } from '@/theme/metrics';

import { useSheetRegistration } from './SheetProvider';
import { Column } from '../layout/Stack';
import { useAndroidBackButton } from '../layout/useAndroidBackButton';
import { Typography } from '../ui/Typography';

/** The vertical movement that starts a drag, so that horizontal movement reaches sliders. */
const DRAG_ACTIVATION_OFFSET: [number, number] = [-12, 12];

const SheetContainer = ({ children }: PropsWithChildren): ReactNode => (
  <View aria-modal accessibilityViewIsModal style={containerStyles.container}>
    {children}
  </View>
);

const SheetBackdrop = (props: BottomSheetBackdropProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.closeMenu')}
      accessibilityHint={t('common.close')}
    />
  );
};

const SheetBackground = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View style={[style, useStyles().background]} />
);

const SheetHandle = (): ReactNode => <View style={useStyles().handle} />;

interface SheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** Renders in a portal above the navigator, so it has no navigation context. */
  children: ReactNode;
}

/** A bottom sheet that opens when it mounts and closes when it unmounts. */
export const Sheet = ({ title, onClose, children }: SheetProps): ReactNode => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  useAndroidBackButton(onClose);
  useSheetRegistration();

  const handleDismiss = (): void => {
    // The closing animation of an unmounted sheet also ends in this callback.
    if (modalRef.current) onClose();
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      maxDynamicContentSize={windowHeight - insets.top - SPACING.sm}
      activeOffsetY={DRAG_ACTIVATION_OFFSET}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          gap="md"
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { marginBottom: Math.max(insets.bottom, keyboardHeight) }]}
        >
          <Typography variant="title" role="heading" numberOfLines={3}>
            {title}
          </Typography>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

const containerStyles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});

const useStyles = defineStyles((colors) => ({
  background: {
    marginHorizontal: -1,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: RADII.capsule,
    backgroundColor: colors.control,
  },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
