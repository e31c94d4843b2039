const LONGEST_NAME = 100;

/** An upload's name, fit to show and to download under. */
export function tidyPdfName(name: string): string {
  const stem = name.replace(/\p{C}|\.pdf$/giu, '').trim();
  return `${[...stem].slice(0, LONGEST_NAME).join('') || 'Document'}.pdf`;
}
