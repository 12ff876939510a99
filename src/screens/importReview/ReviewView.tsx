import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { FileCard } from '../../components/FileCard';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { Section } from '../../components/layout/Section';
import { Notice } from '../../components/Notice';
import { CategoryPicker } from '../../components/places/CategoryPicker';
import { DEFAULT_CATEGORY } from '../../constants/categories';
import { describeError } from '../../domain/errors';
import { formatCount } from '../../domain/formatting/format';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { useStartImport } from '../../hooks/useStartImport';
import type { ImportReviewStep } from '../../stores/importStore';
import { ImportingView } from './ImportingView';
import { getImportedGroups, getSkippedGroups } from './reviewGroups';
import { ReviewSection } from './ReviewSection';

interface ReviewViewProps {
  fileName: string;
  step: ImportReviewStep;
}

export function ReviewView({ fileName, step }: ReviewViewProps): ReactNode {
  const { review, progress, error } = step;
  const confirmImport = useAppStore('import', (state) => state.confirmImport);
  const startImport = useStartImport();
  const [category, setCategory] = useState(DEFAULT_CATEGORY);
  const newCount = review.newPlaces.length;
  const foundCount = newCount + review.duplicatePlaces.length;
  const uncategorizedCount = review.uncategorizedPlaces.length;
  const title = foundCount > 0 ? `${formatCount(foundCount, 'place')} found` : 'No places found';
  useAnnouncement(title);

  if (progress !== undefined) return <ImportingView placeCount={newCount} progress={progress} />;
  return (
    <>
      <ScreenContent>
        {error !== undefined && (
          <Notice tone="danger" title="Nothing was imported" message={describeError(error)} />
        )}
        <FileCard title={title} fileName={fileName} />
        {newCount === 0 && foundCount > 0 && (
          <Notice
            tone="success"
            title="Nothing new"
            message="You already have every place in this file."
          />
        )}
        <ReviewSection title="To import" groups={getImportedGroups(review)} />
        <ReviewSection title="Skipped" groups={getSkippedGroups(review)} />
        {uncategorizedCount > 0 && (
          <Section title={`Category for ${formatCount(uncategorizedCount, 'place')} without one`}>
            <CategoryPicker value={category} onChange={setCategory} />
          </Section>
        )}
      </ScreenContent>
      <ScreenFooter>
        {newCount > 0 ? (
          <Button
            label={`Import ${formatCount(newCount, 'place')}`}
            onPress={() => confirmImport(category)}
          />
        ) : (
          <Button label="Choose another file" onPress={startImport} />
        )}
      </ScreenFooter>
    </>
  );
}
