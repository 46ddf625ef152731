// Replaces react-native-drawer-layout, which reveals the drawer on the UI thread only.

export const Drawer = ({ open, renderDrawerContent, children }) => (
  <>
    {children}
    {open && renderDrawerContent()}
  </>
);
