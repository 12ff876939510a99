import { useState, type ReactNode } from 'react';

import { RowGroup } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { ListSheet } from '../../components/overlays/Sheet';
import { CountRow } from '../../components/rows/CountRow';
import { ListRow } from '../../components/rows/ListRow';
import type { ReviewGroup } from './reviewGroups';

interface ReviewSectionProps {
  title: string;
  groups: ReviewGroup[];
}

/** Shows the count of each non-empty group. Pressing a row lists its entries. */
export function ReviewSection({ title, groups }: ReviewSectionProps): ReactNode {
  const [openGroup, setOpenGroup] = useState<ReviewGroup | null>(null);
  const visibleGroups = groups.filter((group) => group.entries.length > 0);
  if (visibleGroups.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {visibleGroups.map((group) => (
          <CountRow
            key={group.title}
            title={group.title}
            subtitle={group.description}
            icon={group.icon}
            iconColor={group.iconColor}
            count={group.entries.length}
            onPress={() => setOpenGroup(group)}
          />
        ))}
      </RowGroup>
      {openGroup && (
        <ListSheet
          title={openGroup.title}
          items={openGroup.entries}
          renderRow={({ name, detail }) => <ListRow title={name || 'Unnamed'} subtitle={detail} />}
          onClose={() => setOpenGroup(null)}
        />
      )}
    </Section>
  );
}
