import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { CONTENT_COLUMN, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { UNKNOWN_COUNTRY } from '../../domain/country';
import { formatCount, formatInteger } from '../../domain/formatting/format';
import type { SectionItem } from '../../domain/list/placeList';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { createStylesHook } from '../../hooks/useTheme';

interface CountryHeaderProps {
  section: SectionItem;
  /** FlashList draws a sticky header as a second copy, which screen readers must skip. */
  isStickyCopy: boolean;
  onPress: () => void;
}

/** Its role is heading, not button, so that screen readers can step from country to country. */
export function CountryHeader({ section, isStickyCopy, onPress }: CountryHeaderProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const { flag, name } = section.country ?? UNKNOWN_COUNTRY;
  return (
    <View aria-hidden={isStickyCopy} style={styles.background}>
      <Touchable
        role="heading"
        aria-label={`${name}, ${formatCount(section.placeCount, 'place')}`}
        accessibilityHint="Opens the list of countries"
        style={styles.header}
        onPress={onPress}
      >
        <View style={[styles.country, isStacked && styles.wrapping]}>
          <AppText variant="section" style={styles.flag}>
            {flag}
          </AppText>
          <AppText variant="section">{name}</AppText>
        </View>
        <Icon name="chevron-down" size="xs" color="textMuted" />
        {!isStacked && (
          <AppText variant="caption" weight="medium" color="textMuted" style={styles.count}>
            {formatInteger(section.placeCount)}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  background: { backgroundColor: colors.background },
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN + SPACING.xxs,
  },
  country: { flexShrink: 1, flexDirection: 'row', columnGap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  flag: { flexShrink: 0 },
  count: { flexShrink: 0, marginLeft: 'auto' },
}));
