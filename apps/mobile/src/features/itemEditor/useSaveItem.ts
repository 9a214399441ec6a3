import type { ItemContent } from '@shelfwyrm/types';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useInventory } from '@/auth/SessionContext';
import { mergeEditedFields } from '@/features/inventory/mergeEditedFields';
import { createId } from '@/lib/createId';
import type { ItemEditorParams } from '@/lib/routes';
import type { ItemDraft } from '@/sync/types';
import type { ItemFormOutput } from './itemForm';

/** Saves the editor's item. Its id is fixed when the editor opens, so repeated taps save one item. */
export function useSaveItem(
  params: ItemEditorParams,
  initialContent: ItemContent,
): UseMutationResult<ItemDraft, Error, ItemFormOutput> {
  const inventory = useInventory();
  const [id] = useState(() => (params.mode === 'edit' ? params.itemId : createId()));

  async function saveItem({ photos, ...fields }: ItemFormOutput): Promise<ItemDraft> {
    const photoKeys: string[] = [];
    try {
      for (const photo of photos) {
        if ('uri' in photo) photoKeys.push(await inventory.photos.addPhoto(id, photo.uri));
        else
          photoKeys.push(
            params.mode === 'edit' ? photo.key : await inventory.photos.copyPhoto(id, photo.key),
          );
      }
      const editedContent = { ...fields, photoKeys };
      const currentItem = inventory.store.getState().items.get(id);
      const draft = {
        ...mergeEditedFields(initialContent, editedContent, currentItem ?? editedContent),
        id,
      };
      await inventory.saveItems([draft]);
      return draft;
    } catch (error) {
      await inventory.photos.releasePhotos(
        photoKeys.filter((key) => !initialContent.photoKeys.includes(key)),
      );
      throw error;
    }
  }

  return useMutation({ mutationFn: saveItem, scope: { id } });
}
