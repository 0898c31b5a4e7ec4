import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
// Storybook writes this file when it starts.
import { view } from './storybook.requires';

registerRootComponent(view.getStorybookUI({ storage: AsyncStorage }));
