import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/rows/ListRow';
import { CREDITS } from '../../constants/credits';
import { SPACING } from '../../constants/layout';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { LinkRow } from './LinkRow';

export function AboutScreen(): ReactNode {
  const { version, sourceUrl } = useServices().appInfo;
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScreenContent>
        <View style={styles.identity}>
          <AppLogo />
          <AppText variant="heading">Someplace</AppText>
          <AppText variant="caption" color="textMuted">
            Version {version}
          </AppText>
        </View>
        <RowGroup>
          <ListRow
            icon="shield-checkmark-outline"
            title="Privacy"
            subtitle="No account, no tracking, no ads"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="document-text-outline"
            title="MIT licence"
            subtitle="Free and open source"
          />
          {sourceUrl !== null && (
            <LinkRow
              icon="code-slash-outline"
              title="Source code"
              subtitle={sourceUrl}
              url={sourceUrl}
            />
          )}
        </RowGroup>
        <Section title="Credits">
          <RowGroup>
            {CREDITS.map((credit) => (
              <LinkRow key={credit.title} {...credit} />
            ))}
          </RowGroup>
        </Section>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
});
