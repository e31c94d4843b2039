import type { ComponentChildren, VNode } from 'preact';
import { Layout } from './layout';

const STYLES = `
body{display:flex;flex-direction:column;min-height:100dvh}
main{flex:1;align-content:center;width:100%;max-width:440px;padding-bottom:15vh}
main>h1,main>p{text-align:center;text-wrap:balance}
`;

/** A page with one thing to say or to ask, in the middle of the window. */
export function ShortPage({
  title,
  children,
}: {
  title: string;
  children: ComponentChildren;
}): VNode {
  return (
    <Layout title={title} styles={STYLES}>
      <h1>{title}</h1>
      {children}
    </Layout>
  );
}
