import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/components/layout/layoutStyles';

interface AreaSize {
  width: number;
  height: number;
}

/** Used for the invisible frame before the first layout. */
const INITIAL_SIZE: AreaSize = { width: 200, height: 200 };

/** Takes the free space and centers content that is sized to fit it. */
export const MeasuredArea = ({
  renderContent,
}: {
  renderContent: (size: AreaSize) => ReactNode;
}): ReactNode => {
  const [size, setSize] = useState<AreaSize | null>(null);
  return (
    <View style={layoutStyles.flexible} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View style={[styles.content, !size && styles.hidden]}>
        {renderContent(size ?? INITIAL_SIZE)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  content: { ...StyleSheet.absoluteFill, ...layoutStyles.centered },
  hidden: { opacity: 0 },
});
