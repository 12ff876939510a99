import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/layout/Card';
import { splitNoteLinks } from '../../domain/links/noteLinks';
import { useOpenUrl } from '../../hooks/useOpenUrl';

export function NoteCard({ note }: { note: string }): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <Card>
      <AppText selectable>
        {splitNoteLinks(note).map(({ text, url }, index) =>
          url === null ? (
            text
          ) : (
            <AppText
              key={index}
              role="link"
              color="accent"
              style={styles.link}
              onPress={() => openUrl(url)}
            >
              {text}
            </AppText>
          ),
        )}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
