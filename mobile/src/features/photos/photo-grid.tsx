import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/ui/badge';
import { CoverImage } from '@/ui/cover-image';
import { Row } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { ProgressBar } from '@/ui/progress-bar';
import { Tappable } from '@/ui/tappable';
import { radius, space, useColors } from '@/ui/theme';
import { PhotoSheet } from './photo-sheet';
import type { Upload } from './use-photo-uploads';

interface PhotoGridProps {
  photoIds: string[];
  sending: Upload[];
  onChange: (photoIds: string[]) => void;
}

function SendingTile({ picked, share }: Upload): ReactElement {
  return (
    <View style={[styles.tile, styles.sending, { backgroundColor: useColors().sunken }]}>
      <View style={[StyleSheet.absoluteFill, styles.faded]}>
        <CoverImage url={picked.uri} label="" fit="cover" />
      </View>
      <ProgressBar share={share} label={`Uploading ${picked.name}`} />
    </View>
  );
}

/** The cover, large, over the other photos and those on their way. */
export function PhotoGrid({ photoIds, sending, onChange }: PhotoGridProps): ReactElement {
  const [chosenId, setChosenId] = useState<string>();
  return (
    <Row wrap gap={0} style={styles.grid}>
      {photoIds.map((photoId, index) => (
        <Tappable
          key={photoId}
          aria-label={`Photo ${index + 1}`}
          onPress={() => setChosenId(photoId)}
          style={[styles.cell, index === 0 && styles.cover]}
        >
          <Photo photoId={photoId} style={styles.tile} />
          {index === 0 && (
            <View style={styles.badge}>
              <Badge label="Cover" />
            </View>
          )}
        </Tappable>
      ))}
      {sending.map((upload, index) => (
        <View
          key={upload.picked.uri}
          style={[styles.cell, photoIds.length + index === 0 && styles.cover]}
        >
          <SendingTile {...upload} />
        </View>
      ))}
      {chosenId && (
        <PhotoSheet
          photoId={chosenId}
          photoIds={photoIds}
          onChange={onChange}
          onClose={() => setChosenId(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space(1) },
  cell: { width: '33.33%', padding: space(1) },
  cover: { width: '100%' },
  tile: { aspectRatio: 3 / 2, borderRadius: radius.control, overflow: 'hidden' },
  sending: { justifyContent: 'center', padding: space(3) },
  faded: { opacity: 0.35 },
  badge: { position: 'absolute', left: space(3), top: space(3) },
});
