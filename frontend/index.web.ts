import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { webPlatform } from '@/platform/web';
import { syncDocumentLanguage } from '@/platform/web/document-language';
import { createApp } from './app/create-app';

syncDocumentLanguage();
registerRootComponent(createApp(webPlatform));
