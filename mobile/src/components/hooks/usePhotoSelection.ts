import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPlatformAdapters } from '../../platform';
import { showErrorToast } from '../Toast';

export type PhotoSelectionProps = {
  /** Paths of the files adapter. The owner deletes the files once it has sent or discarded them. */
  photoPaths: string[];
  maxCount: number;
  onChange: (photoPaths: string[]) => void;
  /** Awaited before a picker opens, because Android can end the app while it is open. */
  onBeforePick?: () => Promise<unknown>;
  /** While busy, the form must not be sent or discarded: `onChange` is still to come. */
  onBusyChange: (isBusy: boolean) => void;
};

type PhotoSelection = {
  isBusy: boolean;
  isCameraDenied: boolean;
  takePhoto: () => void;
  choosePhotos: () => void;
  removePhoto: (path: string) => void;
};

export function usePhotoSelection(props: PhotoSelectionProps): PhotoSelection {
  const { photoPaths, maxCount, onChange, onBeforePick, onBusyChange } = props;
  const { t } = useTranslation();
  const { files, photos, screenReader } = getPlatformAdapters();
  const [isBusy, setIsBusy] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const freeCount = maxCount - photoPaths.length;

  async function addPhotos(uris: string[]): Promise<void> {
    // Some Android pickers ignore the selection limit.
    const newPaths = await Promise.all(uris.slice(0, freeCount).map(files.storeFile));
    if (newPaths.length === 0) return;
    onChange([...photoPaths, ...newPaths]);
    screenReader.announceText(t('photos.added'));
  }

  function showFailure(): void {
    showErrorToast(t('photos.failed'));
  }

  async function runPicker(openPicker: () => Promise<string[] | 'denied'>): Promise<void> {
    setIsBusy(true);
    onBusyChange(true);
    try {
      await onBeforePick?.();
      const result = await openPicker();
      setIsCameraDenied(result === 'denied');
      if (result !== 'denied') await addPhotos(result);
    } catch {
      showFailure();
    } finally {
      setIsBusy(false);
      onBusyChange(false);
    }
  }

  const recoverPhotos = useEffectEvent(() => {
    photos.recoverPhotos().then(addPhotos).catch(showFailure);
  });
  useEffect(() => recoverPhotos(), []);

  return {
    isBusy,
    isCameraDenied,
    takePhoto: () => void runPicker(photos.takePhoto),
    choosePhotos: () => void runPicker(() => photos.choosePhotos(freeCount)),
    removePhoto(path) {
      onChange(photoPaths.filter((otherPath) => otherPath !== path));
      files.deleteFile(path);
      screenReader.announceText(t('photos.removed'));
    },
  };
}
