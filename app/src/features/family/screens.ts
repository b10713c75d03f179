import type { ScreenDefinition } from '../../navigation/routes';
import { CommunityRulesScreen } from './CommunityRulesScreen';
import { EditFamilyScreen } from './EditFamilyScreen';
import { FamilySetupScreen } from './setup/FamilySetupScreen';

declare module '../../navigation/routes' {
  interface StackRoutes {
    FamilySetup: undefined;
    EditFamily: undefined;
    CommunityRules: undefined;
  }
}

export const familyScreens: ScreenDefinition[] = [
  { name: 'FamilySetup', component: FamilySetupScreen, options: { gestureEnabled: false } },
  { name: 'EditFamily', component: EditFamilyScreen },
  { name: 'CommunityRules', component: CommunityRulesScreen, path: 'rules' },
];
