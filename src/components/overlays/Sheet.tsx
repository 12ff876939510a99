import BottomSheet, { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CONTENT_COLUMN,
  MOTION_DURATION_MS,
  RADIUS,
  SCREEN_MARGIN,
  SIZES,
  SPACING,
} from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { RowFrame } from '../rows/RowFrame';
import { Overlay } from './Overlay';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };
const FULL_HEIGHT_SNAP_POINTS = ['100%'];
// Fills the tallest sheet, whose height would otherwise grow with each rendered batch.
const INITIAL_ROW_COUNT = 25;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

// The library's own handle and background are exposed to screen readers as adjustable controls.
function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function SheetHeader({ title, onClose }: Omit<SheetProps, 'children'>): ReactNode {
  return (
    <View style={useStyles().header}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <IconButton icon="close" label="Close" color="textMuted" onPress={onClose} />
    </View>
  );
}

function SheetFrame({
  title,
  onClose,
  isFullHeight,
  children,
}: SheetProps & { isFullHeight: boolean }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.column}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          topInset={insets.top + SPACING.xxl}
          animationConfigs={ANIMATION_CONFIG}
          handleComponent={SheetHandle}
          backgroundComponent={null}
          style={styles.sheet}
          onClose={onClose}
        >
          {children}
        </BottomSheet>
      </View>
    </Overlay>
  );
}

/** A bottom sheet that fits its content and scrolls when it is taller. Open while it is mounted. */
export function Sheet({ children, ...headerProps }: SheetProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;
  return (
    <SheetFrame {...headerProps} isFullHeight={false}>
      <BottomSheetScrollView>
        <SheetHeader {...headerProps} />
        <View style={[styles.content, { paddingBottom }]}>{children}</View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

interface ListSheetProps<Item> extends Omit<SheetProps, 'children'> {
  items: Item[];
  renderRow: (item: Item) => ReactNode;
}

/** A `Sheet` that holds one virtualized group of rows. */
export function ListSheet<Item>({
  items,
  renderRow,
  ...headerProps
}: ListSheetProps<Item>): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  return (
    <SheetFrame {...headerProps} isFullHeight={false}>
      <BottomSheetFlatList
        data={items}
        initialNumToRender={INITIAL_ROW_COUNT}
        ListHeaderComponent={<SheetHeader {...headerProps} />}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item, index }: ListRenderItemInfo<Item>) => (
          <RowFrame isFirstInGroup={index === 0} isLastInGroup={index === items.length - 1}>
            {renderRow(item)}
          </RowFrame>
        )}
      />
    </SheetFrame>
  );
}

/** A sheet of constant height, for `children` that include their own list. */
export function FullHeightSheet({ children, ...headerProps }: SheetProps): ReactNode {
  return (
    <SheetFrame {...headerProps} isFullHeight>
      <SheetHeader {...headerProps} />
      {children}
    </SheetFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  column: { ...CONTENT_COLUMN, flex: 1, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: SIZES.touchTarget,
    height: SPACING.xs,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.track,
  },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.sm,
  },
}));
