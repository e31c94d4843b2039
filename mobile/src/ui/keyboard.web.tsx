// A browser makes room for its keyboard, and scrolls to the focused field, by itself.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as FieldScrollView, View as AboveKeyboard } from 'react-native';
