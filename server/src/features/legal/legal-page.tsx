import { links } from '@open-house/contract/core/links';
import type { ComponentChildren, VNode } from 'preact';
import { Layout } from '../../pages/layout';

const STYLES = `
h1 { margin-top: 24px }
section { display: grid; gap: 8px }
nav { display: flex; flex-wrap: wrap; column-gap: 20px }
nav a { min-width: 44px; line-height: 44px }`;

interface LegalPageProps {
  title: string;
  /** Each heading's paragraphs. */
  sections: Record<string, string[]>;
  /** Stands above them. */
  children: ComponentChildren;
}

export function LegalPage({ title, sections, children }: LegalPageProps): VNode {
  return (
    <Layout title={title} styles={STYLES}>
      <h1>{title}</h1>
      {children}
      {Object.entries(sections).map(([heading, paragraphs]) => (
        <section>
          <h2>{heading}</h2>
          {paragraphs.map((paragraph) => (
            <p>{paragraph}</p>
          ))}
        </section>
      ))}
      <nav class="small">
        <a href={links.privacy()}>Privacy policy</a>
        <a href={links.terms()}>Terms</a>
        <a href={links.support()}>Support</a>
        <a href={links.accountDeletion()}>Delete your account</a>
      </nav>
    </Layout>
  );
}
