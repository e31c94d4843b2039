import { useSitemap, type SitemapType } from 'expo-router';
import { ownRoute } from './landing';
import type { Route } from './route';

function leadsToScreen({ href, children }: SitemapType, address: string): boolean {
  if (children.length > 0) return children.some((child) => leadsToScreen(child, address));
  const pattern = (href as Route).replaceAll(/\[\w+]/g, '[^/?#]+');
  return new RegExp(`^${pattern}([?#]|$)`).test(address);
}

/** Gives a check of an address from the server, which may know screens that this version lacks. */
export function useKnownRoute(): (address: string) => Route | undefined {
  const sitemap = useSitemap();
  return (address) => (sitemap && leadsToScreen(sitemap, address) ? ownRoute(address) : undefined);
}
