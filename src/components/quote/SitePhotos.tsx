import React, { useState } from 'react';
import { Image, StyleSheet, View, type ImageProps } from 'react-native';

import { ImportSteps } from '@/components/pictures/ImportSteps';
import { Dialog } from '@/components/shared/Dialog';
import { IconButton } from '@/components/shared/IconButton';
import { MenuRow } from '@/components/shared/MenuRow';
import { TextField } from '@/components/shared/TextField';
import { Touchable } from '@/components/shared/Touchable';
import { notifyDeletion } from '@/controllers/toasts/notifyDeletion';
import { importSitePhotos, type PhotoOrigin } from '@/core/quote/importQuotePictures';
import { addPhotos, deletePhoto, QUOTE_LIMITS, setPhotoCaption } from '@/core/quote/quoteEdits';
import { useImportFlow } from '@/hooks/pictures/useImportFlow';
import { useAppDispatch, useAppStore } from '@/hooks/useAppStore';
import { useFileUri } from '@/hooks/useFileUri';
import { editQuote } from '@/store/profile/pricingActions';
import { metrics, palette } from '@/theme';
import type { SitePhoto } from '@/types/quote.types';

type PhotoImageProps = { photo: SitePhoto } & Pick<ImageProps, 'style' | 'resizeMode'>;

const PhotoImage: React.FC<PhotoImageProps> = ({ photo, ...rest }) => {
  const uri = useFileUri(photo.localUri);
  return uri === null ? <View style={rest.style} /> : <Image source={{ uri }} {...rest} />;
};

const PhotoDialog: React.FC<{ photo: SitePhoto; onClose: () => void }> = ({ photo, onClose }) => {
  const store = useAppStore();
  const [caption, setCaption] = useState(photo.caption);

  function handleSave(): void {
    if (caption.trim() !== photo.caption) {
      store.dispatch(editQuote(setPhotoCaption(photo.localUri, caption.trim())));
    }
    onClose();
  }

  function handleDelete(): void {
    store.dispatch(editQuote(deletePhoto(photo.localUri)));
    notifyDeletion(store, 'Photo');
    onClose();
  }

  return (
    <Dialog
      title="Site photo"
      actions={[{ label: 'Save', onPress: handleSave }]}
      confirmsDiscard
      onClose={onClose}
    >
      <PhotoImage photo={photo} resizeMode="contain" style={styles.large} />
      <TextField
        label="Caption"
        placeholder="Optional"
        value={caption}
        maxLength={QUOTE_LIMITS.nameLength}
        onChangeText={setCaption}
      />
      <MenuRow label="Delete photo" icon="delete" danger onPress={handleDelete} />
    </Dialog>
  );
};

export const SitePhotos: React.FC<{ photos: SitePhoto[] }> = ({ photos }) => {
  const dispatch = useAppDispatch();
  const [openPhoto, setOpenPhoto] = useState<SitePhoto | null>(null);
  const flow = useImportFlow((added: SitePhoto[]) => dispatch(editQuote(addPhotos(added))));
  const handleAdd = (origin: PhotoOrigin): void =>
    flow.handleStart((session) => importSitePhotos(session, origin, photos.length));

  return (
    <>
      <View style={styles.row}>
        <View style={styles.fill}>
          <MenuRow
            label="Add site photos"
            icon="add-photo-alternate"
            onPress={() => handleAdd('photos')}
          />
        </View>
        <IconButton
          label="Take site photo"
          icon="photo-camera"
          onPress={() => handleAdd('camera')}
        />
      </View>
      {photos.length > 0 && (
        <View style={styles.thumbnails}>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.localUri}
              label={`Edit photo ${index + 1}`}
              accessibilityHint={photo.caption}
              onPress={() => setOpenPhoto(photo)}
            >
              <PhotoImage photo={photo} style={styles.thumbnail} />
            </Touchable>
          ))}
        </View>
      )}
      <ImportSteps flow={flow} />
      {openPhoto && <PhotoDialog photo={openPhoto} onClose={() => setOpenPhoto(null)} />}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  thumbnail: {
    width: 64,
    height: 64,
    borderRadius: metrics.radius,
    backgroundColor: palette.deepNavy,
  },
  large: { width: '100%', height: 200 },
});
