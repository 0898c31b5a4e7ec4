// metro.config.js puts this in the place of react-native-keyboard-controller. A browser makes room for its keyboard
// by itself, so the library's animated views would only slow down the start and each screen.
export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';
