import 'expo-router/entry';
import './features';
