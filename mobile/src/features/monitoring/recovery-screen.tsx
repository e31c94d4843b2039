import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { Platform, ScrollView } from 'react-native';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { SafeArea } from '@/ui/safe-area';
import { Empty } from '@/ui/states';

export function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  return (
    <SafeArea style={{ flexGrow: 1, flexShrink: 1 }}>
      <ScrollView role="main" contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <Empty
          icon={Wrench}
          tone="warning"
          title="Something went wrong"
          hint="That screen stopped working, and we've made a note of it. Your check-ins and feedback are safe."
          action={
            <Column gap={2}>
              <Button label="Start again" onPress={onRestart} />
              {/* A script that failed to load is asked for again only by a new page. */}
              {Platform.OS === 'web' && (
                <Button
                  kind="quiet"
                  label="Reload the page"
                  onPress={() => window.location.reload()}
                />
              )}
            </Column>
          }
        />
      </ScrollView>
    </SafeArea>
  );
}
