/** The least that passes for a whole PDF, around this content. */
export const pdfOf = (content: BlobPart, name = 'form.pdf'): File =>
  new File(
    ['%PDF-1.7\n1 0 obj\n<<>>\nstream\n', content, '\nendstream\nendobj\nstartxref\n9\n%%EOF\n'],
    name,
  );
