import { Button, Image, Textarea } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { uploadImage, type UploadedImage } from '../../api/generated';
import { Section } from '../Section';
import { FileDropzone } from './FileDropzone';
import type { FormFields } from './useSchemaForm';

type Props = {
  form: FormFields;
  urlField?: string;
  descriptionField?: string;
};

export function ImageFields(props: Props): ReactElement {
  const { form, urlField = 'imageUrl', descriptionField = 'imageDescription' } = props;
  const { t } = useTranslation();
  const { value: imageUrl, onChange: setImageUrl } = form.getInputProps(urlField);
  const descriptionProps = form.getInputProps(descriptionField);

  function removeImage(): void {
    setImageUrl(null);
    descriptionProps.onChange(null);
  }

  return (
    <Section title={t('image.title')}>
      {imageUrl ? (
        <>
          <Image src={imageUrl} alt={descriptionProps.value} radius="md" mah={220} />
          <Textarea
            label={t('image.description')}
            description={t('image.descriptionHint')}
            minRows={1}
            {...descriptionProps}
          />
          <Button variant="default" onClick={removeImage}>
            {t('actions.remove')}
          </Button>
        </>
      ) : (
        <FileDropzone<UploadedImage>
          label={t('image.choose')}
          hint={t('image.formats')}
          accept="image/jpeg,image/png,image/webp"
          upload={uploadImage}
          onUploaded={(image) => setImageUrl(image.url)}
        />
      )}
    </Section>
  );
}
