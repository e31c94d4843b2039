export const TEXTING_TITLE = 'Texting';
