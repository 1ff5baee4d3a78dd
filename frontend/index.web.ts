import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { webPlatform } from '@/platform/web';
import { createApp } from './app/create-app';

registerRootComponent(createApp(webPlatform));
