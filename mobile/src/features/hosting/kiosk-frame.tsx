import type { Event } from '@open-house/contract/events/event';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FooterRowContext } from '@/ui/footer';
import { Column } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { Screen, TabHeaderContext } from '@/ui/screen';
import { space, useIsWide } from '@/ui/theme';

interface KioskFrameProps {
  event: Event;
  title: string;
  /** At the end of the header. */
  accessory: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A screen with no way back. A tablet gives the room that it has to spare to the home's photo. */
export function KioskFrame({ event, accessory, footer, ...screen }: KioskFrameProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const photoId = useIsWide() ? event.listing.coverPhotoId : null;
  const isLandscape = width > height;
  return (
    <View style={{ flex: 1, flexDirection: isLandscape ? 'row' : 'column' }}>
      {photoId && (
        <Photo photoId={photoId} size="large" style={{ flex: isLandscape ? 1.2 : 0.75 }} />
      )}
      <View style={{ flex: 1, marginHorizontal: photoId && isLandscape ? space(6) : 0 }}>
        <TabHeaderContext value={{ accessory }}>
          <Screen
            {...screen}
            footer={
              footer && (
                // A guest should not have to look for the button, so it keeps the whole width.
                <Column gap={2} style={{ width: '100%' }}>
                  <FooterRowContext value={false}>{footer}</FooterRowContext>
                </Column>
              )
            }
          />
        </TabHeaderContext>
      </View>
    </View>
  );
}
