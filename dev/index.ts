import '@expo/metro-runtime';

import { registerApp } from '@/bootstrap/registerApp';

import { createDevServices } from './createDevServices';
import { DevFrame } from './DevFrame';

registerApp(createDevServices, DevFrame);
