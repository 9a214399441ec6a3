import { SIZES, SPACING } from '@shelfwyrm/tokens';
import { StyleSheet } from 'react-native';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  gutter: { paddingHorizontal: SPACING.gutter },
  readableWidth: { width: '100%', maxWidth: SIZES.readableWidth, alignSelf: 'center' },
});
