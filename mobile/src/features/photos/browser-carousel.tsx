import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Lightbox, { type LightboxExternalProps } from 'yet-another-react-lightbox';
import Inline from 'yet-another-react-lightbox/plugins/inline';
import 'yet-another-react-lightbox/styles.css';
import type { PagerProps } from './photo-pages';

const nothing = (): null => null;

/** The lightbox in its parent's box, with none of its own buttons. It turns by swipe and arrow key. */
export function BrowserCarousel({
  current,
  onTurn,
  plugins = [],
  render,
  ...lightbox
}: Omit<PagerProps, 'photoIds'> & LightboxExternalProps): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Lightbox
        {...lightbox}
        index={current}
        on={{ view: ({ index }) => onTurn(index) }}
        plugins={[Inline, ...plugins]}
        carousel={{ finite: true, preload: 1, padding: 0, spacing: 0 }}
        render={{ buttonPrev: nothing, buttonNext: nothing, buttonZoom: nothing, ...render }}
        styles={{ container: { background: 'none' } }}
      />
    </View>
  );
}
