import { registerRootComponent } from 'expo';
import { nativePlatform } from '@/platform/native';
import { createApp } from './app/create-app';

registerRootComponent(createApp(nativePlatform));
