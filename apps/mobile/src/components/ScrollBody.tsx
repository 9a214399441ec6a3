import { SPACING } from '@shelfwyrm/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '@/theme/layoutStyles';
import { Footer } from './Footer';
import { Stack } from './Stack';

interface ScrollBodyProps {
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen's scrolling content. It keeps the focused field above the keyboard and the footer. */
export function ScrollBody({ footer, children }: ScrollBodyProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={footerHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layoutStyles.grow}
        style={layoutStyles.fill}
      >
        <Stack
          gap="gutter"
          style={[layoutStyles.readableWidth, styles.content, !footer && { marginBottom: bottom }]}
        >
          {children}
        </Stack>
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.gutter, paddingTop: SPACING.sm },
});
