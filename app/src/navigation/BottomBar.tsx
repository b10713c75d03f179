import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import type { TabName } from './routes';

interface BottomBarProps {
  tabNames: TabName[];
  activeIndex: number;
  onSelect(name: TabName): void;
}

export function BottomBar({ tabNames, activeIndex, onSelect }: BottomBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist">
      {tabNames.map((name, index) => (
        <Pressable key={name} role="tab" aria-selected={index === activeIndex} onPress={() => onSelect(name)}>
          <Text>{t(`common.tabs.${name}`)}</Text>
        </Pressable>
      ))}
    </View>
  );
}
