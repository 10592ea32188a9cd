import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors, useDisplay } from '../../hooks/useDisplay';
import { useGoBack } from '../../hooks/useGoBack';
import { useStatusBarStyle } from '../../hooks/useStatusBarStyle';
import { CONTENT_COLUMN, SPACING } from '../../theme/spacing';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenProps {
  title: string;
  headerAccessory?: ReactNode;
  /** Stays under the header while the content scrolls. */
  banner?: ReactNode;
  dialog?: ReactNode;
  children: ReactNode;
}

/** A screen with a Back button and a title. Its content manages its own scrolling. */
export function Screen({
  title,
  headerAccessory,
  banner,
  dialog,
  children,
}: ScreenProps): ReactElement {
  const goBack = useGoBack();
  const { top } = useSafeAreaInsets();
  useStatusBarStyle(useDisplay().colorScheme === 'dark' ? 'light' : 'dark');
  return (
    <View style={[styles.fill, { backgroundColor: useColors().background }]}>
      <View aria-hidden={Boolean(dialog)} style={[styles.fill, { paddingTop: top }]}>
        <View style={styles.header}>
          <IconButton icon="arrow-back" label="Back" onPress={goBack} />
          <View style={styles.headerText}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {headerAccessory}
          </View>
        </View>
        <View style={styles.banner}>{banner}</View>
        {children}
      </View>
      {dialog}
    </View>
  );
}

interface ScrollScreenProps extends ScreenProps {
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
}

export function ScrollScreen({
  scrollRef,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        contentContainerStyle={[useScrollContentStyle(), styles.stack]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

/** Centers `children` in a screen's scroll view or list. */
export function EmptyState({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.emptyState}>{children}</View>;
}

/** The content container style of a screen's scroll view or list. */
export function useScrollContentStyle(): StyleProp<ViewStyle> {
  return [styles.content, { paddingBottom: useSafeAreaInsets().bottom + SPACING.lg }];
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  headerText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  banner: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingHorizontal: SPACING.lg },
  stack: { gap: SPACING.md },
  emptyState: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.lg,
    paddingBottom: SPACING.xxxl,
  },
});
