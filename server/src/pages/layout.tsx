import { dark, light } from '@open-house/contract/core/theme';
import type { ComponentChildren, VNode } from 'preact';
import { brandStyles } from './brand';
import { STYLES } from './styles';

const PRODUCT_NAME = 'Open House';

/** What Messages and its like show of a link. Its addresses are absolute. */
export interface LinkPreview {
  url: string;
  description: string;
  imageUrl?: string | null;
}

export interface LayoutProps {
  title: string;
  /** A page with none is private, and asks search engines to leave it out. */
  preview?: LinkPreview;
  /** This page's own CSS. It is not escaped, so it must be a constant. */
  styles?: string;
  /** A brand's. */
  color?: string | null;
  /** What spans the window above the content. */
  top?: VNode;
  children: ComponentChildren;
}

function PreviewTags({
  title,
  url,
  description,
  imageUrl,
}: LinkPreview & { title: string }): VNode {
  return (
    <>
      <meta name="description" content={description} />
      <meta property="og:site_name" content={PRODUCT_NAME} />
      <meta property="og:type" content="website" />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={description} />
      <meta property="og:url" content={url} />
      {imageUrl && <meta property="og:image" content={imageUrl} />}
      <meta name="twitter:card" content={imageUrl ? 'summary_large_image' : 'summary'} />
    </>
  );
}

function Logo(): VNode {
  return (
    <svg aria-hidden="true" width="20" height="20" viewBox="0 0 20 20">
      <path fill="var(--action)" d="M10 1 1 8.5V19h18V8.5z" />
      <path fill="var(--gold)" d="M7 19v-8.5h6V19z" />
    </svg>
  );
}

/** A whole document, with no script and nothing to fetch but its pictures. */
export function Layout({ title, preview, styles = '', color, top, children }: LayoutProps): VNode {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content={dark.ground} media="(prefers-color-scheme: dark)" />
        <meta name="theme-color" content={light.ground} />
        <title>{title}</title>
        {preview ? (
          <PreviewTags title={title} {...preview} />
        ) : (
          <meta name="robots" content="noindex" />
        )}
        <style dangerouslySetInnerHTML={{ __html: STYLES + brandStyles(color) + styles }} />
      </head>
      <body>
        {top}
        <main>{children}</main>
        <footer class="row small muted">
          <Logo />
          {PRODUCT_NAME}
        </footer>
      </body>
    </html>
  );
}
