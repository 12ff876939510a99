import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { Sheet } from '../../components/overlays/Sheet';
import { CountRow } from '../../components/rows/CountRow';
import { ListRow } from '../../components/rows/ListRow';
import { formatInteger } from '../../domain/formatting/format';
import type { ReviewGroup } from './reviewGroups';

function GroupSheet({ group, onClose }: { group: ReviewGroup; onClose: () => void }): ReactNode {
  const remainingCount = group.count - group.previewEntries.length;
  return (
    <Sheet title={group.title} onClose={onClose}>
      <RowGroup>
        {group.previewEntries.map(({ name, detail }, index) => (
          <ListRow key={index} title={name || 'Unnamed'} subtitle={detail} />
        ))}
      </RowGroup>
      {remainingCount > 0 && (
        <AppText variant="caption" color="textMuted" align="center">
          and {formatInteger(remainingCount)} more
        </AppText>
      )}
    </Sheet>
  );
}

interface ReviewSectionProps {
  title: string;
  groups: ReviewGroup[];
}

/** Shows the count of each non-empty group. Pressing a row lists its entries. */
export function ReviewSection({ title, groups }: ReviewSectionProps): ReactNode {
  const [openGroup, setOpenGroup] = useState<ReviewGroup | null>(null);
  const visibleGroups = groups.filter((group) => group.count > 0);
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
            count={group.count}
            onPress={() => setOpenGroup(group)}
          />
        ))}
      </RowGroup>
      {openGroup && <GroupSheet group={openGroup} onClose={() => setOpenGroup(null)} />}
    </Section>
  );
}
