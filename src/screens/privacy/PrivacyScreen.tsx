import type { ReactNode } from 'react';

import { RowGroup } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/rows/ListRow';
import { StatusView } from '../../components/StatusView';
import { PRIVACY_SECTIONS } from './privacyTopics';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
      <ScreenContent>
        <StatusView
          icon="shield-checkmark"
          title="Your places are yours"
          message={'No account, no tracking and no ads.\nThe developer collects nothing.'}
        />
        {PRIVACY_SECTIONS.map((section) => (
          <Section key={section.title} title={section.title}>
            <RowGroup>
              {section.topics.map(({ icon, title, text }) => (
                <ListRow key={title} icon={icon} title={title} subtitle={text} />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScreenContent>
    </Screen>
  );
}
