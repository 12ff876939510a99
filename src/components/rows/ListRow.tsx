import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { SIZES, SPACING } from '../../constants/layout';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';
import { Chevron } from './Chevron';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  subtitleColor?: ColorName;
  /** Decoration, which is left out when the text needs the width. */
  icon?: IconName;
  iconColor?: ColorName;
  /** A pressable row shows a chevron unless this is set; null shows nothing. */
  trailing?: ReactNode;
}

/** A row of a `RowGroup`. It is pressable when it has `onPress`. */
export function ListRow({
  title,
  titleColor = 'text',
  subtitle,
  subtitleColor = 'textMuted',
  icon,
  iconColor = 'textMuted',
  trailing,
  ...touchableProps
}: ListRowProps): ReactNode {
  const isStacked = useIsStackedLayout();
  const isPressable = Boolean(touchableProps.onPress);
  const content = (
    <>
      {icon && !isStacked && <Icon name={icon} color={iconColor} />}
      <View accessible={!isPressable} style={styles.texts}>
        <AppText color={titleColor}>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  );

  if (!isPressable) {
    return (
      <View style={styles.row}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      {...touchableProps}
      style={styles.row}
    >
      {content}
      {trailing === undefined ? <Chevron /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg,
  },
  texts: { flex: 1, paddingVertical: SPACING.sm + SPACING.xxs },
});
