import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { Dimensions, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { TALL_PHONE_RATIO } from '@/features/accounts/welcome/street-picture';
import { Welcome } from '@/features/accounts/welcome/welcome';
import { HEADING_FONT, IsDarkContext, TABLET_WIDTH } from '@/ui/theme';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PHONE = `(width < ${TABLET_WIDTH}px)`;

/** A window for each of the screen's layouts, by the media query that picks it. */
const WINDOWS = {
  [`${PHONE} and (aspect-ratio < 1 / ${TALL_PHONE_RATIO})`]: { width: 390, height: 844 },
  [`${PHONE} and (aspect-ratio >= 1 / ${TALL_PHONE_RATIO})`]: { width: 375, height: 667 },
  [`(width >= ${TABLET_WIDTH}px)`]: { width: 1440, height: 900 },
};

function Still({ isDark }: { isDark: boolean }): ReactElement {
  return (
    <IsDarkContext value={isDark}>
      <SafeAreaInsetsContext value={NO_INSETS}>
        <Welcome wayTo={(href) => ({ role: 'link', href, onPress: () => undefined })} />
      </SafeAreaInsetsContext>
    </IsDarkContext>
  );
}

/** The welcome screen as HTML, in every layout and theme. The build runs this in Node. */
export function drawWelcomeStill(headingFontUrl: string): string {
  const looks = Object.entries(WINDOWS).flatMap(([query, size], index) =>
    ['light', 'dark'].map((scheme) => {
      const id = `${scheme}-${index}`;
      Dimensions.set({ window: { ...size, scale: 1, fontScale: 1 } });
      const html = renderToStaticMarkup(<Still isDark={scheme === 'dark'} />, {
        identifierPrefix: id,
      });
      return {
        css: `@media ${query} and (prefers-color-scheme: ${scheme}) { #${id} { display: flex; height: 100% } }`,
        html: `<div id="${id}" hidden>${html}</div>`,
      };
    }),
  );
  const { getSheet } = StyleSheet as typeof StyleSheet & {
    getSheet: () => { textContent: string };
  };
  const css = [
    `@font-face { font-family: ${HEADING_FONT}; src: url("${headingFontUrl}"); font-display: swap }`,
    getSheet().textContent,
    ...looks.map((look) => look.css),
  ];
  return `<style>${css.join('\n')}</style>${looks.map((look) => look.html).join('')}`;
}
