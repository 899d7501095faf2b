import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../design';
import { useErrorToast, usePermission } from '../../device';
import { useServices, type DeviceFile } from '../../native';
import {
  deleteMediaItem,
  deleteRecording,
  recordingSavedToGallery,
  useAppDispatch,
} from '../../state';
import { loadMediaFile, type ViewerItem } from './mediaFiles';

type ActionName = 'share' | 'save' | 'delete';

const OUTCOME_MESSAGES = {
  saved: 'media.savedToGallery',
  exported: 'media.saved',
  storageFull: 'media.storageFull',
  failed: 'errors.unknown',
  denied: 'permissions.gallery',
  completed: null,
  canceled: null,
} as const;

type Outcome = keyof typeof OUTCOME_MESSAGES;

interface MediaActions {
  pendingAction: ActionName | null;
  canSave: boolean;
  shareItem(): Promise<void>;
  saveItem(): Promise<void>;
  deleteItem(): Promise<void>;
}

/** Shares, saves and deletes `item`, and reports each outcome in a toast. */
export function useMediaActions(item: ViewerItem): MediaActions {
  const { t } = useTranslation();
  const { files, gallery, share, permissions } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const galleryPermission = usePermission('gallery');
  const [pendingAction, setPendingAction] = useState<ActionName | null>(null);
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void permissions.openSettings(),
  };

  async function runAction(name: ActionName, action: () => Promise<Outcome>) {
    setPendingAction(name);
    try {
      const outcome = await action();
      const messageKey = OUTCOME_MESSAGES[outcome];
      if (messageKey)
        showToast({
          message: t(messageKey),
          action: outcome === 'denied' ? settingsAction : undefined,
        });
    } catch (error) {
      showError(error);
    } finally {
      setPendingAction(null);
    }
  }

  async function consumeFile(consume: (file: DeviceFile) => Promise<Outcome>): Promise<Outcome> {
    const result = await dispatch(loadMediaFile(item));
    return result.status === 'written' ? consume(result.file) : result.status;
  }

  async function saveToGallery(): Promise<Outcome> {
    if (!(await galleryPermission.request())) return 'denied';
    const outcome = await consumeFile(file => gallery.saveFile(file));
    if (outcome === 'saved' && item.type === 'recording')
      dispatch(recordingSavedToGallery(item.id));
    return outcome;
  }

  async function exportSong(): Promise<Outcome> {
    const outcome = await consumeFile(file => files.exportFile(file));
    return outcome === 'completed' ? 'exported' : outcome;
  }

  async function deleteEverywhere(): Promise<Outcome> {
    await dispatch(item.type === 'recording' ? deleteRecording(item.id) : deleteMediaItem(item.id));
    return 'completed';
  }

  // A gallery takes no audio, so a song is exported as a file and needs no permission.
  const isSong = item.type === 'song';
  return {
    pendingAction,
    canSave: isSong || !galleryPermission.isRefused,
    shareItem: () => runAction('share', () => consumeFile(file => share.shareFile(file))),
    saveItem: () => runAction('save', isSong ? exportSong : saveToGallery),
    deleteItem: () => runAction('delete', deleteEverywhere),
  };
}
