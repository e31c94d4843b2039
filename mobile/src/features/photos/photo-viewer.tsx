import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { LiveText } from '@/ui/live-text';
import { Photo } from '@/ui/photo';
import { GUTTER, ScreenFrame } from '@/ui/screen';
import { Tappable } from '@/ui/tappable';
import { IsDarkContext, radius, space, useColors } from '@/ui/theme';
import { usePager, type PagerProps } from './photo-pages';
import { ZoomPager } from './zoom-pager';

const THUMBNAIL_WIDTH = space(18);

function Controls({ photoIds, current, onTurn }: PagerProps): ReactElement {
  const { action } = useColors();
  const count = photoIds.length;
  const turn = (steps: number): void => onTurn((current + steps + count) % count);
  const rail = useRef<ScrollView>(null);
  useEffect(() => {
    rail.current?.scrollTo({ x: Math.max(0, current - 2) * THUMBNAIL_WIDTH });
  }, [current]);

  return (
    <>
      <Row justify="center" style={styles.arrows}>
        <IconButton repeats label="Previous photo" icon={ChevronLeft} onPress={() => turn(-1)} />
        <LiveText size="small" bold>{`${current + 1} of ${count}`}</LiveText>
        <IconButton repeats label="Next photo" icon={ChevronRight} onPress={() => turn(1)} />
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
            onPress={() => onTurn(index)}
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

/** A screen, not a modal, so the panic control stays in reach and a safety alert opens over it. */
export function PhotoViewer({ title, photoIds, start }: PhotoViewerProps): ReactElement {
  const pager = usePager(photoIds, start);
  return (
    <IsDarkContext value>
      {useIsFocused() && <StatusBar style="light" />}
      {/* A swipe across a photo turns it, so only one from the edge goes back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <ScreenFrame wide title={title} clearOf={['bottom']}>
        <View style={{ flex: 1 }}>
          <ZoomPager {...pager} />
        </View>
        {photoIds.length > 1 && <Controls {...pager} />}
      </ScreenFrame>
    </IsDarkContext>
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
