import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Choices } from '@/ui/form/choice-field';
import { FieldFrame } from '@/ui/form/field';
import { Photo } from '@/ui/photo';
import { Sheet } from '@/ui/sheet';
import { radius } from '@/ui/theme';
import { photoLabel } from './photo-pages';

const MOVE = 'Move it to';

interface PhotoSheetProps {
  photoId: string;
  photoIds: string[];
  onChange: (photoIds: string[]) => void;
  onClose: () => void;
}

/** Moves a photo to any place in one tap, with no dragging, or removes it. */
export function PhotoSheet({
  photoId,
  photoIds,
  onChange,
  onClose,
}: PhotoSheetProps): ReactElement {
  const place = photoIds.indexOf(photoId);
  const others = photoIds.filter((other) => other !== photoId);

  function finishWith(order: string[]): void {
    onChange(order);
    onClose();
  }

  return (
    <Sheet
      title={photoLabel(place, photoIds)}
      onClose={onClose}
      footer={
        <Button
          kind="secondary"
          icon={Trash}
          label="Remove photo"
          onPress={() => finishWith(others)}
        />
      }
    >
      <Photo photoId={photoId} style={{ aspectRatio: 3 / 2, borderRadius: radius.card }} />
      {others.length > 0 && (
        <FieldFrame label={MOVE}>
          <Choices
            label={MOVE}
            options={photoIds.map((_, index) => [index, index ? `${index + 1}` : 'Cover'] as const)}
            value={place}
            onChange={(index) =>
              finishWith([...others.slice(0, index), photoId, ...others.slice(index)])
            }
          />
        </FieldFrame>
      )}
    </Sheet>
  );
}
