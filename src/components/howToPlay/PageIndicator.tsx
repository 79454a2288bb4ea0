import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@styles/themes';

export function PageIndicator({ pageIndex, pageCount }: { pageIndex: number; pageCount: number }) {
  const { colors } = useAppTheme();
  const currentStyle = { width: 24, backgroundColor: colors.primary };
  return (
    <View accessible aria-label={`Page ${pageIndex + 1} of ${pageCount}`} style={styles.row}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === pageIndex ? currentStyle : { backgroundColor: colors.outlineVariant },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingVertical: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
