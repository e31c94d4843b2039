import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

export function MessageBubble({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      role="group"
      aria-label="Preview"
      style={{
        alignSelf: 'flex-end',
        maxWidth: '90%',
        backgroundColor: useColors().actionSoft,
        borderRadius: space(5),
        borderBottomRightRadius: space(1),
        paddingHorizontal: space(4),
        paddingVertical: space(3),
      }}
    >
      <Text selectable>{children}</Text>
    </View>
  );
}
