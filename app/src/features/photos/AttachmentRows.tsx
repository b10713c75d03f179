import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '../../components/IconButton';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { BlurPreview } from './BlurPreview';
import { MemberPhoto } from './MemberPhoto';
import type { LocalPhoto } from './photoDraft';
import type { UploadState } from './usePhotoField';

const THUMBNAIL_SIZE = 64;

interface RowProps {
  /** Counted from 1. */
  number: number;
  isDisabled: boolean;
  onRemove(): void;
}

function AttachmentRow({
  number,
  isDisabled,
  onRemove,
  children,
}: RowProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {children}
      <IconButton
        icon={X}
        variant="plain"
        label={t('photos.field.remove', { number })}
        isDisabled={isDisabled}
        onPress={onRemove}
      />
    </View>
  );
}

function UploadProgress({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation();
  const percent = Math.round(fraction * 100);
  const label = percent < 100 ? t('photos.field.uploading', { percent }) : t('photos.field.processing');
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

function LocalPhotoStatus({
  photo,
  upload,
}: {
  photo: LocalPhoto;
  upload: UploadState | undefined;
}): ReactElement {
  const { t } = useTranslation();
  if (photo.confirmedPhotoId === null)
    return <Tag tone="caution" icon={TriangleAlert} label={t('photos.field.unconfirmed')} />;
  if (upload?.status === 'uploading') return <UploadProgress fraction={upload.fraction} />;
  if (upload?.status === 'failed')
    return <Tag tone="danger" icon={TriangleAlert} label={t('photos.field.failed')} />;
  const count = photo.blurBoxes.length;
  const label = count === 0 ? t('photos.field.confirmed') : t('photos.field.confirmedWithBoxes', { count });
  return <Tag tone="positive" icon={ShieldCheck} label={label} />;
}

interface LocalPhotoRowProps extends RowProps {
  photo: LocalPhoto;
  upload: UploadState | undefined;
  onEdit(): void;
}

export function LocalPhotoRow({ photo, upload, onEdit, ...rowProps }: LocalPhotoRowProps): ReactElement {
  const { t } = useTranslation();
  const scale = THUMBNAIL_SIZE / Math.min(photo.width, photo.height);
  return (
    <AttachmentRow {...rowProps}>
      <Touchable disabled={rowProps.isDisabled} onPress={onEdit} style={styles.content}>
        <View style={[styles.thumbnail, styles.centred]}>
          <BlurPreview
            fileId={photo.fileId}
            blurBoxes={photo.blurBoxes}
            size={{ width: photo.width * scale, height: photo.height * scale }}
          />
        </View>
        <View style={styles.text}>
          <Text variant="labelStrong">{t('photos.field.name', { number: rowProps.number })}</Text>
          <LocalPhotoStatus photo={photo} upload={upload} />
        </View>
      </Touchable>
    </AttachmentRow>
  );
}

export function PublishedPhotoRow({ photoId, ...rowProps }: RowProps & { photoId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <AttachmentRow {...rowProps}>
      <View style={styles.content}>
        <View style={styles.thumbnail}>
          <MemberPhoto photoId={photoId} variant="thumbnail" requiresToken />
        </View>
        <View style={styles.text}>
          <Text variant="labelStrong">{t('photos.field.name', { number: rowProps.number })}</Text>
          <Tag icon={ShieldCheck} label={t('photos.field.published')} />
        </View>
      </View>
    </AttachmentRow>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.sm, paddingVertical: spacing.md },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, gap: spacing.xs },
  progress: { gap: spacing.xs },
  track: { height: 6, overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.fill },
  bar: { height: '100%', backgroundColor: colors.foreground },
}));
