// Replaces @gorhom/bottom-sheet. Unlike the library's own mock, it keeps the portal.
import { Portal } from '@gorhom/portal';

export { PortalProvider as BottomSheetModalProvider } from '@gorhom/portal';
export { ScrollView as BottomSheetScrollView } from 'react-native';

export const BottomSheetModal = ({ children }) => <Portal>{children}</Portal>;
