import { useNavigation } from '@react-navigation/native';
import { SIZES, SPACING } from '@shelfwyrm/tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '@/theme/createStyleHook';
import { layoutStyles } from '@/theme/layoutStyles';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** Fills the window and keeps its content clear of the status bar and side cutouts. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

interface ScreenProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A pushed screen, with a back button. */
export function Screen({ title, actions, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <Row style={styles.header}>
        <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {actions}
      </Row>
      {children}
    </ScreenFrame>
  );
}

/** The root screen of a tab, with a large title over a summary line. */
export function TabScreen({
  title,
  summary,
  actions,
  children,
}: ScreenProps & { summary: string }): ReactNode {
  const styles = useStyles();
  return (
    <ScreenFrame>
      <Stack gap="none" style={[styles.header, styles.tabHeader]}>
        <Row style={styles.tabTitleRow}>
          <Text
            role="heading"
            variant="pageTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={layoutStyles.fill}
          >
            {title}
          </Text>
          {actions}
        </Row>
        <Text variant="caption" color="muted">
          {summary}
        </Text>
      </Stack>
      {children}
    </ScreenFrame>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: { flex: 1, backgroundColor: palette.background },
  header: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  title: { flex: 1, marginLeft: SPACING.xs },
  tabHeader: { paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  tabTitleRow: { minHeight: SIZES.touchTarget },
}));
