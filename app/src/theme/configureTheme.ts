import { StyleSheet } from 'react-native-unistyles';

StyleSheet.configure({ themes: { light: {}, dark: {} }, settings: { adaptiveThemes: true } });
