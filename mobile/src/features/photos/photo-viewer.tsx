import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { GUTTER, ScreenFrame } from '@/ui/screen';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';
import { PhotoPager } from './photo-pager';

const THUMBNAIL_WIDTH = space(18);

interface ControlsProps {
  photoIds: string[];
  current: number;
  turnTo: (index: number) => void;
}

function Controls({ photoIds, current, turnTo }: ControlsProps): ReactElement {
  const { action } = useColors();
  const count = photoIds.length;
  const turn = (steps: number): void => turnTo((current + steps + count) % count);
  const rail = useRef<ScrollView>(null);
  useEffect(() => {
    rail.current?.scrollTo({ x: Math.max(0, current - 2) * THUMBNAIL_WIDTH });
  }, [current]);

  return (
    <>
      <Row justify="center" style={styles.arrows}>
        <IconButton label="Previous photo" icon={ChevronLeft} onPress={() => turn(-1)} />
        <Text size="small" bold aria-live="polite">
          {current + 1} of {count}
        </Text>
        <IconButton label="Next photo" icon={ChevronRight} onPress={() => turn(1)} />
      </Row>
      <ScrollView
        ref={rail}
        horizontal
        style={styles.rail}
        contentContainerStyle={styles.thumbnails}
      >
        {photoIds.map((photoId, index) => (
          <Tappable
            key={photoId}
            aria-label={`Show photo ${index + 1}`}
            onPress={() => turnTo(index)}
            style={[styles.ring, index === current && { borderColor: action }]}
          >
            <Photo photoId={photoId} style={styles.thumbnail} />
          </Tappable>
        ))}
      </ScrollView>
    </>
  );
}

interface PhotoViewerProps {
  title: string;
  photoIds: string[];
  start: number;
}

/** A screen that shows each photo whole. */
export function PhotoViewer({ title, photoIds, start }: PhotoViewerProps): ReactElement {
  return (
    <ScreenFrame wide title={title}>
      <PhotoPager
        photoIds={photoIds}
        start={start}
        renderPhoto={(photo) => <Photo {...photo} size="large" fit="contain" style={{ flex: 1 }} />}
      >
        {(current, turnTo) =>
          photoIds.length > 1 && <Controls photoIds={photoIds} current={current} turnTo={turnTo} />
        }
      </PhotoPager>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  arrows: { paddingVertical: space(1) },
  rail: { flexGrow: 0, flexShrink: 0, alignSelf: 'center', maxWidth: '100%' },
  thumbnails: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  ring: {
    width: THUMBNAIL_WIDTH,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  thumbnail: { height: space(11), borderRadius: space(2) },
});
