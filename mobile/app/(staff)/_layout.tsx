import { DrawerLayout } from '@/features/shell/layouts/DrawerLayout';
import cards from './(screens)/cards';
import chat from './(screens)/chat';
import directory from './(screens)/directory';
import documents from './(screens)/documents';
import forms from './(screens)/forms';
import planner from './(screens)/planner';
import settings from './(screens)/settings';
import surveys from './(screens)/surveys';

const lazyScreens = new Map(Object.entries({ cards, chat, directory, documents, forms, planner, settings, surveys }));
const preloadScreen = (href: string) => lazyScreens.get(href.slice(1))?.preload();

export default function StaffLayout() {
  return <DrawerLayout preloadScreen={preloadScreen} />;
}
