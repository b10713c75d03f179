import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useRouteParams } from '../../navigation/routes';
import { useUserId } from '../../services/currentUser';
import { MemberPhoto } from './MemberPhoto';
import { PhotoMenu } from './PhotoMenu';
import { PhotoStage } from './PhotoStage';
import { PinchZoom } from './PinchZoom';

export function PhotoViewerScreen(): ReactElement {
  const { t } = useTranslation();
  const { photos, initialIndex, requiresToken } = useRouteParams<'PhotoViewer'>();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [height, setHeight] = useState(0);
  const userId = useUserId();
  const currentPhoto = photos[currentIndex];
  const isOwnPhoto = userId !== null && currentPhoto?.ownerId === userId;

  const controls = photos.length > 1 && (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('photos.viewer.previous')}
        isDisabled={currentIndex <= 0}
        onPress={() => listRef.current?.scrollToIndex({ index: currentIndex - 1 })}
      />
      <IconButton
        icon={ChevronRight}
        label={t('photos.viewer.next')}
        isDisabled={currentIndex >= photos.length - 1}
        onPress={() => listRef.current?.scrollToIndex({ index: currentIndex + 1 })}
      />
    </>
  );

  return (
    <PhotoStage
      title={t('photos.viewer.position', { number: currentIndex + 1, count: photos.length })}
      action={
        currentPhoto && !isOwnPhoto && <PhotoMenu photoId={currentPhoto.id} ownerId={currentPhoto.ownerId} />
      }
      controls={controls}
    >
      <FlatList
        ref={listRef}
        data={photos}
        extraData={height}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <View aria-hidden={index !== currentIndex} style={{ width, height }}>
            <PinchZoom>
              <MemberPhoto photoId={item.id} variant="full" requiresToken={requiresToken} />
            </PinchZoom>
          </View>
        )}
      />
    </PhotoStage>
  );
}
