import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { ProgressBar } from '@/ui/progress-bar';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';
import type { Upload } from './use-photo-uploads';

interface PhotoGridProps {
  photoIds: string[];
  sending: Upload[];
  onChange: (photoIds: string[]) => void;
}

/** Tap a photo, then move or remove it with the buttons below: no dragging is needed. */
export function PhotoGrid({ photoIds, sending, onChange }: PhotoGridProps): ReactElement {
  const { action, sunken } = useColors();
  const [chosen, setChosen] = useState('');
  const place = photoIds.indexOf(chosen);
  const others = photoIds.filter((photoId) => photoId !== chosen);
  const moveTo = (index: number): void =>
    onChange([...others.slice(0, index), chosen, ...others.slice(index)]);

  return (
    <Column gap={2}>
      <Row wrap gap={0} style={styles.grid}>
        {photoIds.map((photoId, index) => (
          <Tappable
            key={photoId}
            role="checkbox"
            aria-checked={photoId === chosen}
            aria-label={`Photo ${index + 1}`}
            onPress={() => setChosen(photoId === chosen ? '' : photoId)}
            style={[styles.cell, photoId === chosen && { borderColor: action }]}
          >
            <Photo photoId={photoId} style={styles.tile} />
            {index === 0 && (
              <View style={styles.cover}>
                <Badge label="Cover" />
              </View>
            )}
          </Tappable>
        ))}
        {sending.map(({ picked, share }) => (
          <View key={picked.uri} style={styles.cell}>
            <Column gap={1} style={[styles.tile, styles.sending, { backgroundColor: sunken }]}>
              <Text size="caption" color="muted" numberOfLines={1}>
                {picked.name}
              </Text>
              <ProgressBar share={share} label={`Uploading ${picked.name}`} />
            </Column>
          </View>
        ))}
      </Row>
      {place < 0 ? (
        <Text size="small" color="muted">
          Tap a photo to move or remove it.
        </Text>
      ) : (
        <Row wrap gap={0} justify="space-between">
          <IconButton
            label="Move earlier"
            icon={ArrowLeft}
            disabled={place === 0}
            onPress={() => moveTo(place - 1)}
          />
          <IconButton
            label="Move later"
            icon={ArrowRight}
            disabled={place === others.length}
            onPress={() => moveTo(place + 1)}
          />
          <Button
            kind="quiet"
            compact
            icon={Star}
            label="Make cover"
            disabled={place === 0}
            onPress={() => moveTo(0)}
          />
          <IconButton label="Remove photo" icon={Trash} onPress={() => onChange(others)} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space(1) },
  cell: {
    width: '33.33%',
    padding: 1,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  tile: { aspectRatio: 4 / 3, borderRadius: radius.control },
  sending: { justifyContent: 'center', padding: space(2) },
  cover: { position: 'absolute', left: space(1), bottom: space(1) },
});
