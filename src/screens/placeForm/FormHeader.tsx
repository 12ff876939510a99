import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { CONTENT_COLUMN, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTheme } from '../../hooks/useTheme';

interface FormHeaderProps {
  title: string;
  canSave: boolean;
  onSave: () => void;
}

export function FormHeader({ title, canSave, onSave }: FormHeaderProps): ReactNode {
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.header}>
      {isLargeText ? (
        <IconButton
          icon="close"
          label="Cancel"
          style={styles.closeButton}
          onPress={() => navigation.goBack()}
        />
      ) : (
        <Touchable
          aria-label="Cancel"
          style={styles.cancelButton}
          onPress={() => navigation.goBack()}
        >
          <AppText color="textMuted">Cancel</AppText>
        </Touchable>
      )}
      <AppText role="heading" variant="section" align="center" style={styles.title}>
        {title}
      </AppText>
      <Button label="Save" isCompact disabled={!canSave} onPress={onSave} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  closeButton: { marginLeft: -SPACING.md },
  cancelButton: { justifyContent: 'center', paddingRight: SPACING.md },
  title: { flex: 1 },
});
