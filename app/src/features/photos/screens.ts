import type { ScreenDefinition } from '../../navigation/routes';
import { CameraScreen } from './CameraScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';
import { PrivacyEditorScreen } from './PrivacyEditorScreen';

declare module '../../navigation/routes' {
  interface StackRoutes {
    Camera: { draftName: string };
    PrivacyEditor: { draftName: string; fileId: string };
    PhotoViewer: {
      photos: { id: string; ownerId: string | null }[];
      initialIndex: number;
      requiresToken: boolean;
    };
  }
}

export const photoScreens: ScreenDefinition[] = [
  { name: 'Camera', component: CameraScreen, options: { animation: 'slide_from_bottom' } },
  // Swiping back would compete with drawing a box.
  { name: 'PrivacyEditor', component: PrivacyEditorScreen, options: { gestureEnabled: false } },
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
];
